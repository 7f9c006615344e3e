import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { deviceGeometryArbitrary, rackArbitrary } from '../../../test/arbitraries';
import { buildDevice } from '../../../test/builders';
import { loadTextContexts, type TextContexts } from '../../../test/fonts';
import { findLayoutErrors, listTexts } from '../../../test/sceneQueries';
import { compareDevices, type Comparison } from '../comparison/compareDevices';
import { RACK_SIDES, type Rack, type RackSide } from '../fit/schemas';
import { LANGUAGES, type Language } from '../records/settings';
import { buildComparisonReport } from './buildComparisonReport';

const RACK: Rack = { rackDepthMm: 1100, frontRailMm: 120, rearRailMm: 820, marginMm: 10 };

let contexts: TextContexts;
beforeAll(async () => {
  contexts = await loadTextContexts(Skia);
});

function buildReport(comparison: Comparison, language: Language, chartRail: RackSide = 'front') {
  const header = { name: 'Row B', timestamp: '2027-01-09T14:20:00' };
  return buildComparisonReport({ ...header, comparison, chartRail, ...contexts[language] });
}

describe('content', () => {
  const comparison = compareDevices(RACK, [
    buildDevice(),
    buildDevice({ model: 'JBOD', depthMm: 945 }),
  ]);

  test.each([
    ['the overall verdict', 'Caution|1 of 2 devices OK'],
    ['the rack', 'Usable depth D|1100 mm|Front rail F|120 mm|Rear rail R|820 mm'],
    ['the margin', 'Safety margin|10 mm'],
    ['the OK range of each device', '1|JBOD|32–115 mm|2|SX-2200|60–300 mm'],
    ['the advice', 'front rail from 60 mm (SX-2200) to 115 mm (JBOD)'],
    ['the verdict and clearances of a device', '1|Caution|Acme JBOD|98.0 mm|5.0 mm'],
    ['the reason of a device', 'Rear is 5.0 mm short of the margin'],
    ['the unchecked items of a device', 'Power cable and rail kit not checked'],
  ])('states %s', (_, expected) => {
    expect(listTexts(buildReport(comparison, 'en')).join('|')).toContain(expected);
  });

  test('states that a device has no OK position of the charted rail', () => {
    expect(listTexts(buildReport(comparison, 'en', 'rear')).join('|')).toContain(
      'JBOD|None with this rail alone',
    );
  });
});

describe.each(LANGUAGES)('layout in %s', language => {
  test('fits any devices in any rack', () => {
    const devicesArbitrary = fc.array(deviceGeometryArbitrary.map(buildDevice), {
      minLength: 1,
      maxLength: 4,
    });

    fc.assert(
      fc.property(
        rackArbitrary,
        devicesArbitrary,
        fc.constantFrom(...RACK_SIDES),
        (rack, devices, rail) => {
          const report = buildReport(compareDevices(rack, devices), language, rail);

          expect(findLayoutErrors(report)).toEqual([]);
        },
      ),
    );
  });

  test('fits 50 devices with the longest names', () => {
    const devices = Array.from({ length: 50 }, (_, index) =>
      buildDevice({ vendor: '株'.repeat(60), model: 'W'.repeat(80), depthMm: 600 + 10 * index }),
    );

    expect(findLayoutErrors(buildReport(compareDevices(RACK, devices), language))).toEqual([]);
  });
});
