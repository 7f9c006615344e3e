import fc from 'fast-check';

import { deviceGeometryArbitrary, rackArbitrary } from '../../../test/arbitraries';
import { buildDevice } from '../../../test/builders';
import { createI18n } from '../i18n/createI18n';
import { buildRangeChart } from './buildRangeChart';
import { compareDevices } from './compareDevices';
import { describeComparisonAdvice } from './describeComparison';

const { t } = createI18n('en');
const RACK = { rackDepthMm: 1000, frontRailMm: 120, rearRailMm: 820, marginMm: 10 };
const SWITCH = buildDevice({
  model: 'Switch',
  depthMm: 400,
  frontProtrusionMm: 80,
  mounting: { type: 'singleRail' },
});
const SERVER = buildDevice({ model: 'Server', depthMm: 760 });
const STORAGE = buildDevice({ model: 'Storage', depthMm: 845 });

const devicesArbitrary = fc.array(deviceGeometryArbitrary.map(buildDevice), {
  minLength: 2,
  maxLength: 4,
});
const describeAdvice = devices =>
  describeComparisonAdvice(compareDevices(RACK, devices), 'front', t);

test('lists the worst verdict first', () => {
  const { entries } = compareDevices(RACK, [SERVER, STORAGE, buildDevice({ depthMm: 900 })]);

  expect(entries.map(entry => entry.result.overall)).toEqual(['NG', 'Caution', 'OK']);
});

test('names the devices that limit the common range', () => {
  expect(describeAdvice([SWITCH, SERVER, STORAGE])).toBe(
    'All fit with the front rail from 90 mm (Switch) to 115 mm (Storage).',
  );
});

test('names only the conflicting devices with the depth that fits them', () => {
  expect(describeAdvice([SWITCH, SERVER, { ...STORAGE, depthMm: 900 }])).toBe(
    'Storage and Switch share no rail position. A usable depth of 1030 mm would fit all.',
  );
});

test('names the two devices whose rail spacings conflict', () => {
  const longKit = buildDevice({
    model: 'GPU',
    mounting: { type: 'railKit', minSpacingMm: 780, maxSpacingMm: 900 },
  });

  expect(describeAdvice([SWITCH, SERVER, longKit])).toBe(
    'No rail spacing suits both: GPU needs at least 780 mm, and Server at most 760 mm.',
  );
});

test('adds the vendor when two devices share a model', () => {
  expect(describeAdvice([SWITCH, { ...STORAGE, vendor: 'Norden', model: 'Switch' }])).toContain(
    '90 mm (Acme Switch) to 115 mm (Norden Switch)',
  );
});

test('a suggested common position is OK for every device', () => {
  fc.assert(
    fc.property(rackArbitrary, devicesArbitrary, (rack, devices) => {
      const { suggestion } = compareDevices(rack, devices);
      fc.pre(suggestion.type === 'moveRails');

      expect(compareDevices({ ...rack, ...suggestion }, devices).okCount).toBe(devices.length);
    }),
    { numRuns: 1000 },
  );
});

test('the chart axis overlaps every OK range', () => {
  fc.assert(
    fc.property(
      rackArbitrary,
      devicesArbitrary,
      fc.constantFrom('front', 'rear'),
      (rack, devices, rail) => {
        const { rows, axis } = buildRangeChart(compareDevices(rack, devices), rail);

        expect(
          rows.filter(
            ({ range }) => range && (range.maxMm < axis.minMm || range.minMm > axis.maxMm),
          ),
        ).toEqual([]);
      },
    ),
  );
});
