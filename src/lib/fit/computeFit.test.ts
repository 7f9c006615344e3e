import fc from 'fast-check';

import { checkInputArbitrary } from '../../../test/arbitraries';
import { buildCable, buildCheckInput } from '../../../test/builders';
import boundaryCases from '../../../test/fixtures/boundaryCases.json';
import mountingCases from '../../../test/fixtures/mountingCases.json';
import { computeFit } from './computeFit';

const RAIL_KIT = { type: 'railKit', minSpacingMm: 600, maxSpacingMm: 750 };

test.each([...boundaryCases, ...mountingCases])('$name', ({ input, expected }) => {
  expect(computeFit(input)).toMatchObject(expected);
});

test('computes the clearances of a server with a power cable', () => {
  const input = buildCheckInput({
    rackDepthMm: 1030,
    frontRailMm: 60,
    rearRailMm: 760,
    deviceDepthMm: 700.7,
    frontProtrusionMm: 35.9,
    rearProtrusionMm: 35.6,
    cables: [buildCable({ connectorLengthMm: 50, bendRadiusMm: 45 })],
    marginMm: 10,
  });

  expect(computeFit(input)).toMatchObject({
    frontClearanceMm: 24.1,
    rearClearanceMm: 174.3,
    overall: 'OK',
  });
});

test('returns a positive zero where floating-point subtraction is negative', () => {
  const input = buildCheckInput({
    frontRailMm: 118.7,
    deviceDepthMm: 855.1,
    rearProtrusionMm: 26.2,
  });

  expect(computeFit(input).rearClearanceMm).toBe(0);
});

test.each([
  [19.9, 'NG'],
  [20, 'Caution'],
  [29.9, 'Caution'],
  [30, 'OK'],
])('with Pf 20 and a 10 mm margin, F %d gives %s', (frontRailMm, expected) => {
  expect(computeFit(buildCheckInput({ frontRailMm, marginMm: 10 })).overall).toBe(expected);
});

describe('rail spacing', () => {
  test('accepts a device exactly as deep as the spacing', () => {
    expect(computeFit(buildCheckInput({ deviceDepthMm: 750 })).overall).toBe('OK');
  });

  test('returns Caution for a device 0.1 mm shorter than the spacing', () => {
    expect(computeFit(buildCheckInput({ deviceDepthMm: 749.9 })).overall).toBe('Caution');
  });

  test('keeps NG when the device is also too short', () => {
    expect(computeFit(buildCheckInput({ deviceDepthMm: 400, frontProtrusionMm: 51 })).overall).toBe(
      'NG',
    );
  });

  test.each([
    [649.9, { type: 'belowKitRange', differenceMm: 0.1 }],
    [650, null],
    [800, null],
    [800.1, { type: 'aboveKitRange', differenceMm: 0.1 }],
  ])('with F 50 and a 600–750 mm kit, R %d gives the violation %j', (rearRailMm, expected) => {
    expect(
      computeFit(buildCheckInput({ rearRailMm, mounting: RAIL_KIT })).spacingViolation,
    ).toEqual(expected);
  });
});

describe('limits', () => {
  test('names the longest cable of a side', () => {
    const cables = [
      buildCable({ kind: 'fiber', bendRadiusMm: 30 }),
      buildCable({ kind: 'dac', bendRadiusMm: 55 }),
    ];

    expect(computeFit(buildCheckInput({ cables })).frontLimit).toEqual({
      source: 'dac',
      lengthMm: 105,
    });
  });

  test('names a protrusion that is longer than the cables', () => {
    const input = buildCheckInput({ rearProtrusionMm: 120, cables: [buildCable()] });

    expect(computeFit(input).rearLimit).toEqual({ source: 'rearProtrusion', lengthMm: 120 });
  });

  test('names a rail kit that extends beyond the device', () => {
    const input = buildCheckInput({ mounting: { ...RAIL_KIT, kitDepthMm: 900 } });

    expect(computeFit(input).rearLimit).toEqual({ source: 'railKit', lengthMm: 900 });
  });
});

test.each([
  [['powerCable', 'railKit'], {}],
  [['kitDepth'], { mounting: RAIL_KIT, cables: [buildCable()] }],
  [[], { mounting: { type: 'singleRail' }, cables: [buildCable()] }],
])('lists the unchecked items %j', (expected, overrides) => {
  expect(computeFit(buildCheckInput(overrides)).uncheckedItems).toEqual(expected);
});

describe('properties', () => {
  const roundToTenth = valueMm => Math.round(valueMm * 10) / 10 + 0;

  /** An independent implementation of the basic formulas in docs/fit-rules.md. */
  function computeBasicFit(input) {
    const getLongestMm = cables =>
      Math.max(0, ...cables.map(cable => cable.connectorLengthMm + cable.bendRadiusMm));
    const frontCableMm = getLongestMm(input.cables.filter(cable => cable.kind !== 'power'));
    const rearCableMm = getLongestMm(input.cables.filter(cable => cable.kind === 'power'));
    const frontClearanceMm = roundToTenth(
      input.frontRailMm - Math.max(input.frontProtrusionMm, frontCableMm),
    );
    const rearClearanceMm = roundToTenth(
      input.rackDepthMm -
        (input.frontRailMm + input.deviceDepthMm + Math.max(input.rearProtrusionMm, rearCableMm)),
    );
    const leastClearanceMm = Math.min(frontClearanceMm, rearClearanceMm);
    const isTooShort = input.deviceDepthMm < roundToTenth(input.rearRailMm - input.frontRailMm);

    let overall = 'OK';
    if (leastClearanceMm < input.marginMm || isTooShort) overall = 'Caution';
    if (leastClearanceMm < 0) overall = 'NG';
    return { frontClearanceMm, rearClearanceMm, overall };
  }

  test('equals the basic formulas with the default mounting, orientation and cable sides', () => {
    const basicInputArbitrary = checkInputArbitrary.map(input => ({
      ...input,
      mounting: { type: 'bothRails' },
      isReversed: false,
      cables: input.cables.map(cable => ({ ...cable, isSideSwapped: false })),
    }));

    fc.assert(
      fc.property(basicInputArbitrary, input => {
        expect(computeFit(input)).toMatchObject(computeBasicFit(input));
      }),
      { numRuns: 3000 },
    );
  });

  test('mirrors the result when the device and the rails are reversed', () => {
    fc.assert(
      fc.property(checkInputArbitrary, input => {
        const result = computeFit(input);
        const mirroredInput = {
          ...input,
          isReversed: !input.isReversed,
          frontRailMm: roundToTenth(input.rackDepthMm - input.rearRailMm),
          rearRailMm: roundToTenth(input.rackDepthMm - input.frontRailMm),
        };

        expect(computeFit(mirroredInput)).toMatchObject({
          frontClearanceMm: result.rearClearanceMm,
          rearClearanceMm: result.frontClearanceMm,
          frontLimit: result.rearLimit,
          rearLimit: result.frontLimit,
          overall: result.overall,
        });
      }),
      { numRuns: 3000 },
    );
  });
});
