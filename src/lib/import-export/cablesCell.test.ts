import { buildCable } from '../../../test/builders';
import { formatCablesCell, parseCablesCell } from './cablesCell';

describe('parseCablesCell', () => {
  test.each([
    'power 50+45 | dac 40.5+30 rear',
    'Power cable: 50 mm + 45 mm; DAC 40.5mm + 30mm (Rear)',
    'power 50+45, dac 40,5+30 back',
    'power 50+45 rear\ndac 40.5+30 rear |',
    '電源　５０＋４５、ＤＡＣ４０．５＋３０背面',
    '電源ケーブル 50+45｜DAC 40.5+30（機器後部）',
  ])('reads %j', cell => {
    expect(parseCablesCell(cell, false, [])).toMatchObject([
      { kind: 'power', connectorLengthMm: 50, bendRadiusMm: 45, isSideSwapped: false },
      { kind: 'dac', connectorLengthMm: 40.5, bendRadiusMm: 30, isSideSwapped: true },
    ]);
  });

  test.each(['', '-', 'None', 'なし'])('reads %j as no cables', cell => {
    expect(parseCablesCell(cell, false, [])).toEqual([]);
  });

  test('reads face and back as the ends of a reversed device', () => {
    const cables = parseCablesCell('power 50+45 face | power 50+45 back', true, []);

    expect(cables.map(cable => cable.isSideSwapped)).toEqual([true, false]);
  });

  test('rejects a rack side on a reversed device', () => {
    expect(() => parseCablesCell('dac 40+30 rear', true, [])).toThrow('ambiguousCableSide');
  });

  test.each([
    'power',
    'power 95',
    '50+45',
    'usb 50+45',
    'power C13 50+45',
    'power 50+45+10',
    'power 50+45 left',
    'power 5+4.5cm',
    'power 50+45 dac 40+30',
    'dac 40+30, rear',
    '#N/A',
  ])('rejects the syntax of %j', cell => {
    expect(() => parseCablesCell(cell, false, [])).toThrow('invalidCable');
  });
});

describe('formatCablesCell', () => {
  const cables = [
    buildCable(),
    buildCable({ kind: 'lan', bendRadiusMm: 30.5, isSideSwapped: true }),
  ];

  test('writes a side only when it is not the default', () => {
    expect(formatCablesCell(cables, false)).toBe('power 50+45 | lan 50+30.5 rear');
  });

  test('writes the device end for a reversed device', () => {
    expect(formatCablesCell(cables, true)).toBe('power 50+45 | lan 50+30.5 back');
  });
});
