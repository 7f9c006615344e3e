import { buildCheckInput } from '../../../test/builders';
import { getSteppedPositionMm } from './railTravel';

test.each([
  ['snaps a fractional position up', { frontRailMm: 50.5 }, 'front', 1, 51],
  ['snaps a fractional position down', { frontRailMm: 50.5 }, 'front', -1, 50],
  ['stops the front rail at 0', { frontRailMm: 0 }, 'front', -1, null],
  ['stops the front rail 1 mm before the rear rail', { frontRailMm: 799 }, 'front', 1, null],
  ['stops the rear rail 1 mm behind the front rail', { rearRailMm: 51 }, 'rear', -1, null],
  ['stops the rear rail at the usable depth', { rearRailMm: 1000 }, 'rear', 1, null],
])('getSteppedPositionMm %s', (_, overrides, rail, direction, expected) => {
  expect(getSteppedPositionMm(buildCheckInput(overrides), rail, direction)).toBe(expected);
});
