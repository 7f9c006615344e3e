import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { checkInputArbitrary } from '../../../test/arbitraries';
import { buildCable, buildCheckInput } from '../../../test/builders';
import { loadTextContexts, type TextContexts } from '../../../test/fonts';
import { findLayoutErrors, listTexts } from '../../../test/sceneQueries';
import type { CheckInput } from '../fit/schemas';
import { LANGUAGES, type Language } from '../records/settings';
import { buildCheckReport } from './buildCheckReport';

const LOCAL_TIMESTAMP = '2027-01-09T14:20:00';
const RAIL_KIT = {
  type: 'railKit',
  minSpacingMm: 600,
  maxSpacingMm: 900,
  kitDepthMm: 845,
} as const;

let contexts: TextContexts;
beforeAll(async () => {
  contexts = await loadTextContexts(Skia);
});

function buildReport(overrides: Partial<CheckInput>, language: Language = 'en', name = 'Row B') {
  const input = buildCheckInput(overrides);
  return buildCheckReport({ name, input, timestamp: LOCAL_TIMESTAMP, ...contexts[language] });
}

/** Returns every text of the report in drawing order, separated by "|". */
function getReportText(...parameters: Parameters<typeof buildReport>): string {
  return listTexts(buildReport(...parameters)).join('|');
}

describe('caption', () => {
  test('starts with the name, the device and the date', () => {
    expect(getReportText({ deviceName: 'Acme SX' })).toMatch(
      /^Row B\|Acme SX · Jan 9, 2027, 14:20/,
    );
  });

  test('omits a device name that equals the name', () => {
    expect(getReportText({ deviceName: 'Row B' })).toMatch(/^Row B\|Jan 9, 2027, 14:20/);
  });

  test('states the verdict with its reason', () => {
    expect(getReportText({ frontRailMm: 35, marginMm: 20 })).toContain(
      'Caution|Front is 5.0 mm short of the margin',
    );
  });

  test('lists the rack and the margin', () => {
    expect(getReportText({ marginMm: 10 })).toContain(
      'Usable depth D|1000 mm|Front rail F|50 mm|Rear rail R|800 mm|Rail spacing|750 mm|Safety margin|10 mm',
    );
  });

  test('lists the device with its orientation and mounting', () => {
    expect(getReportText({})).toContain(
      'Device depth L|800 mm|Front protrusion Pf|20 mm|Rear protrusion Pr|30 mm|Orientation|Faces the front|Mounting|Both rails',
    );
  });

  test('names the protrusions of a reversed device by its own ends', () => {
    expect(getReportText({ isReversed: true })).toContain(
      'Face protrusion Pf|20 mm|Back protrusion Pr|30 mm|Orientation|Faces the rear',
    );
  });

  test('lists the range and the depth of a rail kit', () => {
    expect(getReportText({ mounting: RAIL_KIT })).toContain(
      'Kit spacing|600–900 mm|Kit depth|845 mm',
    );
  });

  test('lists each cable with its rack side', () => {
    const cables = [
      buildCable({ kind: 'fiber' }),
      buildCable({ kind: 'dac', isSideSwapped: true }),
    ];

    expect(getReportText({ cables })).toContain('Fiber, front|50 + 45 mm|DAC, rear|50 + 45 mm');
  });

  test.each([7, 8, 20])('lists all of %i cables', cableCount => {
    const cables = Array.from({ length: cableCount }, () => buildCable());

    expect(getReportText({ cables }).match(/Power, rear/g)).toHaveLength(cableCount);
  });

  test('lists both notes', () => {
    expect(getReportText({ deviceDepthMm: 400 })).toContain(
      'Device does not reach rear rail · Power cable and rail kit not checked',
    );
  });

  test('is written in the given language', () => {
    expect(getReportText({ marginMm: 10 }, 'ja')).toContain(
      '2027年1月9日 14:20|OK|マージン 10 mm で搭載可能',
    );
  });
});

test.each([
  {
    name: 'a device that faces the front',
    overrides: { cables: [buildCable()] },
    expectedFront: '30.0 mm|F 50 − 20|',
    expectedRear: '55.0 mm|D 1000 − (F 50 + L 800 + 95)',
  },
  {
    name: 'a reversed device',
    overrides: { isReversed: true, deviceDepthMm: 750 },
    expectedFront: '20.0 mm|R 800 − (L 750 + 30)',
    expectedRear: '180.0 mm|D 1000 − (R 800 + 20)',
  },
  {
    name: 'a limiting rail kit',
    overrides: { mounting: RAIL_KIT },
    expectedFront: '30.0 mm|F 50 − 20|',
    expectedRear: '105.0 mm|D 1000 − (F 50 + 845)',
  },
  {
    name: 'a reversed device on a limiting rail kit',
    overrides: { mounting: RAIL_KIT, isReversed: true },
    expectedFront: '−45.0 mm|R 800 − 845|',
    expectedRear: '180.0 mm|D 1000 − (R 800 + 20)',
  },
])('shows the arithmetic for $name', ({ overrides, expectedFront, expectedRear }) => {
  const text = getReportText(overrides);

  expect(text).toContain(expectedFront);
  expect(text).toContain(expectedRear);
});

describe.each(LANGUAGES)('layout in %s', language => {
  test('fits any input', () => {
    fc.assert(
      fc.property(checkInputArbitrary, input => {
        expect(findLayoutErrors(buildReport(input, language))).toEqual([]);
      }),
    );
  });

  test('fits an 80-character Japanese name', () => {
    expect(findLayoutErrors(buildReport({}, language, '奥行確認。'.repeat(16)))).toEqual([]);
  });

  test('fits the longest device name', () => {
    const deviceName = `${'W'.repeat(60)} ${'W'.repeat(80)}`;

    expect(findLayoutErrors(buildReport({ deviceName }, language))).toEqual([]);
  });

  test('fits 20 cables with the widest values', () => {
    const cables = Array.from({ length: 20 }, () =>
      buildCable({ connectorLengthMm: 299.9, bendRadiusMm: 299.9 }),
    );

    expect(findLayoutErrors(buildReport({ cables, isReversed: true }, language))).toEqual([]);
  });
});
