import fc from 'fast-check';

import { checkInputArbitrary } from '../../../test/arbitraries';
import { buildCheckInput } from '../../../test/builders';
import { computeFit } from './computeFit';
import { getOkRailRange } from './railConstraints';

test('bounds the front rail by both clearances', () => {
  expect(getOkRailRange([buildCheckInput({ marginMm: 10 })], 'front')).toMatchObject({
    minMm: 30,
    maxMm: 160,
  });
});

test('has no rear rail range while the front rail is the cause', () => {
  expect(getOkRailRange([buildCheckInput({ frontRailMm: 10 })], 'rear')).toBeNull();
});

describe.each(['front', 'rear'])('the %s rail range', rail => {
  const positionKey = `${rail}RailMm`;

  test('contains the current position exactly when the verdict is OK', () => {
    fc.assert(
      fc.property(checkInputArbitrary, input => {
        const range = getOkRailRange([input], rail);
        const isInRange =
          range !== null && range.minMm <= input[positionKey] && input[positionKey] <= range.maxMm;

        expect(isInRange).toBe(computeFit(input).overall === 'OK');
      }),
      { numRuns: 2000 },
    );
  });

  test.each(['minMm', 'maxMm'])('is OK at its %s', bound => {
    fc.assert(
      fc.property(checkInputArbitrary, input => {
        const range = getOkRailRange([input], rail);
        fc.pre(range !== null);

        expect(computeFit({ ...input, [positionKey]: range[bound] }).overall).toBe('OK');
      }),
    );
  });
});
