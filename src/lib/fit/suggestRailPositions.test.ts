import fc from 'fast-check';

import { checkInputArbitrary } from '../../../test/arbitraries';
import { buildCable, buildCheckInput } from '../../../test/builders';
import { computeFit } from './computeFit';
import { suggestRailPositions } from './suggestRailPositions';

const suggestForInput = input => suggestRailPositions(input, [input]);

test('returns ok for an OK verdict', () => {
  expect(suggestForInput(buildCheckInput())).toEqual({ type: 'ok' });
});

test('returns checkMounting when the device is only too short', () => {
  expect(suggestForInput(buildCheckInput({ deviceDepthMm: 400 })).type).toBe('checkMounting');
});

test('moves the front rail just far enough for a fiber cable', () => {
  const cables = [buildCable({ kind: 'fiber', connectorLengthMm: 40, bendRadiusMm: 30 })];

  expect(suggestForInput(buildCheckInput({ cables, marginMm: 10 }))).toEqual({
    type: 'moveRails',
    frontRailMm: 80,
    rearRailMm: 800,
  });
});

test('moves the rear rail when moving either rail is the same distance', () => {
  const mounting = { type: 'railKit', minSpacingMm: 600, maxSpacingMm: 740 };

  expect(suggestForInput(buildCheckInput({ mounting }))).toEqual({
    type: 'moveRails',
    frontRailMm: 50,
    rearRailMm: 790,
  });
});

test('states a required depth above the field limit', () => {
  expect(suggestForInput(buildCheckInput({ deviceDepthMm: 1500, marginMm: 10 }))).toEqual({
    type: 'needsDepth',
    rackDepthMm: 1570,
  });
});

describe('properties', () => {
  const filterBySuggestion = (arbitrary, type) =>
    arbitrary.filter(input => suggestForInput(input).type === type);

  /** Whole millimeters in a small rack, so that every rail position can be enumerated. */
  const smallInputArbitrary = fc
    .record({
      frontRailMm: fc.integer({ min: 0, max: 49 }),
      rearRailMm: fc.integer({ min: 50, max: 100 }),
      deviceDepthMm: fc.integer({ min: 1, max: 100 }),
      frontProtrusionMm: fc.nat(30),
      rearProtrusionMm: fc.nat(30),
      marginMm: fc.constantFrom(0, 5),
      isReversed: fc.boolean(),
      mounting: fc.oneof(
        fc.constantFrom({ type: 'bothRails' }, { type: 'singleRail' }),
        fc.integer({ min: 1, max: 110 }).map(minSpacingMm => ({
          type: 'railKit',
          minSpacingMm,
          maxSpacingMm: minSpacingMm + 10,
        })),
      ),
    })
    .map(overrides => buildCheckInput({ rackDepthMm: 100, ...overrides }));

  function listOkPositions(input) {
    const positions = [];
    for (let frontRailMm = 0; frontRailMm < input.rackDepthMm; frontRailMm++) {
      for (let rearRailMm = frontRailMm + 1; rearRailMm <= input.rackDepthMm; rearRailMm++) {
        if (computeFit({ ...input, frontRailMm, rearRailMm }).overall === 'OK')
          positions.push({ frontRailMm, rearRailMm });
      }
    }
    return positions;
  }

  test('applying a suggested move gives OK', () => {
    fc.assert(
      fc.property(filterBySuggestion(checkInputArbitrary, 'moveRails'), input => {
        expect(computeFit({ ...input, ...suggestForInput(input) }).overall).toBe('OK');
      }),
      { numRuns: 2000 },
    );
  });

  test('a suggested move is to the nearest OK position', () => {
    fc.assert(
      fc.property(filterBySuggestion(smallInputArbitrary, 'moveRails'), input => {
        const getDistanceMm = ({ frontRailMm, rearRailMm }) =>
          Math.abs(frontRailMm - input.frontRailMm) + Math.abs(rearRailMm - input.rearRailMm);

        expect(getDistanceMm(suggestForInput(input))).toBe(
          Math.min(...listOkPositions(input).map(getDistanceMm)),
        );
      }),
      { numRuns: 60 },
    );
  });

  test('needsDepth appears only when no position is OK', () => {
    fc.assert(
      fc.property(filterBySuggestion(smallInputArbitrary, 'needsDepth'), input => {
        expect(listOkPositions(input)).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });

  test('the required depth has an OK position', () => {
    fc.assert(
      fc.property(filterBySuggestion(smallInputArbitrary, 'needsDepth'), input => {
        expect(listOkPositions({ ...input, ...suggestForInput(input) })).not.toEqual([]);
      }),
      { numRuns: 40 },
    );
  });

  test('1 mm less than the required depth has no OK position', () => {
    fc.assert(
      fc.property(filterBySuggestion(smallInputArbitrary, 'needsDepth'), input => {
        const rackDepthMm = suggestForInput(input).rackDepthMm - 1;

        expect(listOkPositions({ ...input, rackDepthMm })).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });
});
