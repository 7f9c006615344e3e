import fc from 'fast-check';
import * as v from 'valibot';

import { checkInputArbitrary } from '../../../test/arbitraries';
import { buildCheckInput } from '../../../test/builders';
import { checkInputSchema } from '../fit/schemas';
import { createCheckerValues, createEmptyCableValues } from './createFormValues';
import { parseCheckerForm } from './parseCheckerForm';

const RAIL_KIT_VALUES = { mountingType: 'railKit', minSpacingMm: '600', maxSpacingMm: '900' };
const parseOverrides = overrides =>
  parseCheckerForm({ ...createCheckerValues(buildCheckInput()), ...overrides });

test('returns the input that the form values were created from', () => {
  fc.assert(
    fc.property(checkInputArbitrary, input => {
      expect(parseCheckerForm(createCheckerValues(input)).input).toEqual(input);
    }),
  );
});

test('returns only inputs that the storage schema accepts', () => {
  fc.assert(
    fc.property(checkInputArbitrary, input => {
      expect(v.is(checkInputSchema, parseCheckerForm(createCheckerValues(input)).input)).toBe(true);
    }),
  );
});

describe.each([
  ['rackDepthMm', '99.9', 'belowMinimum'],
  ['rackDepthMm', '1500.1', 'aboveMaximum'],
  ['frontRailMm', '-1', 'negative'],
  ['rearRailMm', '50', 'notBehindFrontRail'],
  ['rearRailMm', '1000.1', 'beyondRackDepth'],
  ['deviceDepthMm', '0.9', 'belowMinimum'],
  ['frontProtrusionMm', '300.1', 'aboveMaximum'],
  ['rearProtrusionMm', '', 'blank'],
  ['maxSpacingMm', '599.9', 'belowMinSpacing'],
  ['kitDepthMm', '84 cm', 'unsupportedUnit'],
])('%s holding %j', (name, text, code) => {
  const { errors, input } = parseOverrides({ ...RAIL_KIT_VALUES, [name]: text });

  test(`has the error ${code}`, () => {
    expect(errors[name].code).toBe(code);
  });

  test('gives no input', () => {
    expect(input).toBeNull();
  });
});

test('gives no input while a cable row is blank', () => {
  expect(parseOverrides({ cables: [createEmptyCableValues('power')] }).input).toBeNull();
});

test('ignores the rail kit fields under another mounting', () => {
  expect(parseOverrides({ minSpacingMm: 'abc' }).errors).toEqual({});
});

test('gives a rack while the device fields are blank', () => {
  expect(parseOverrides({ deviceDepthMm: '' }).rack).toEqual({
    rackDepthMm: 1000,
    frontRailMm: 50,
    rearRailMm: 800,
    marginMm: 0,
  });
});

test.each([
  [{ rackDepthMm: '1' }, 'rackDepthMm', 'rackDepthMm'],
  [{ rackDepthMm: '1,07' }, 'rackDepthMm', 'rackDepthMm'],
  [{ rackDepthMm: '100' }, 'rearRailMm', 'rackDepthMm'],
  [{ rearRailMm: '8' }, 'rearRailMm', 'rearRailMm'],
  [{ rackDepthMm: '2000' }, 'rackDepthMm', undefined],
  [{ rackDepthMm: '700' }, 'rearRailMm', undefined],
])('for %j, the error on %s is deferred while typing in %s', (overrides, errorName, expected) => {
  expect(parseOverrides(overrides).errors[errorName].incompleteFieldName).toBe(expected);
});
