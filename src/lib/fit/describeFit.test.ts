import { buildCable, buildCheckInput } from '../../../test/builders';
import { createI18n } from '../i18n/createI18n';
import { computeFit } from './computeFit';
import { describeSpacingViolation, describeVerdictReason } from './describeFit';

const { t } = createI18n('en');

test.each([
  ['Fits with the 10 mm margin', { marginMm: 10 }],
  ['Fits, with no margin set', {}],
  ['Front is 5.0 mm short of the margin', { frontRailMm: 35, marginMm: 20 }],
  ['Fiber cable is 45.0 mm past the front limit', { cables: [buildCable({ kind: 'fiber' })] }],
  ['Device is 10.0 mm past the rear limit', { deviceDepthMm: 960, rearProtrusionMm: 0 }],
  ['Power cable is 95.0 mm past the front limit', { isReversed: true, cables: [buildCable()] }],
  [
    'Rails are 10.0 mm too close for the rail kit',
    { mounting: { type: 'railKit', minSpacingMm: 760, maxSpacingMm: 900 } },
  ],
  ['Clearances are fine. Check the mounting.', { deviceDepthMm: 400 }],
])('gives the reason "%s"', (expected, overrides) => {
  const input = buildCheckInput(overrides);

  expect(describeVerdictReason(input, computeFit(input), t)).toBe(expected);
});

test.each([
  [false, 'Device does not reach rear rail'],
  [true, 'Device does not reach front rail'],
])('with isReversed %s, notes "%s"', (isReversed, expected) => {
  const input = buildCheckInput({ deviceDepthMm: 400, isReversed });

  expect(describeSpacingViolation(input, computeFit(input), t)).toBe(expected);
});
