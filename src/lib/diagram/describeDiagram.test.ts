import { buildCheckInput } from '../../../test/builders';
import { computeFit } from '../fit/computeFit';
import { createI18n } from '../i18n/createI18n';
import { describeDiagram } from './describeDiagram';

test('states the dimensions, both clearances and both notes in one sentence', () => {
  const input = buildCheckInput({ deviceDepthMm: 400 });

  expect(describeDiagram(input, computeFit(input), createI18n('en').t)).toBe(
    'Side view of a rack 1000 mm deep with rails at 50 mm and 800 mm, holding a 400 mm device ' +
      'that faces the front: Front clearance 30.0 mm, OK; Rear clearance 520.0 mm, OK; ' +
      'Device does not reach rear rail; Power cable and rail kit not checked.',
  );
});

test('states in Japanese that a reversed device is mounted from the rear', () => {
  const input = buildCheckInput({ isReversed: true });

  expect(describeDiagram(input, computeFit(input), createI18n('ja').t)).toContain(
    '奥行 800 mm の機器を背面側から搭載',
  );
});
