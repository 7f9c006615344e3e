import fc from 'fast-check';

import lengthInputCases from '../../../test/fixtures/lengthInputCases.json';
import { formatLength } from './formatLength';
import { parseLength, parseRoundedLength } from './parseLength';

describe('parseLength', () => {
  test.each(lengthInputCases)('parses $text as $expected', ({ text, expected }) => {
    expect(parseLength(text)).toEqual(expected);
  });

  test.each([
    ['1.070,5', 1070.5],
    ['1\u202F070,5', 1070.5],
    ['750,500', 750.5],
    ['750.000', 750],
    ['７５０、５', 750.5],
    ['750ミリ', 750],
    ['750MM', 750],
  ])('accepts the regional form %j', (text, valueMm) => {
    expect(parseLength(text)).toEqual({ valueMm });
  });

  test('rejects the minus sign of a Japanese IME as negative', () => {
    expect(parseLength('ー５')).toEqual({ error: 'negative' });
  });

  test('returns every value that formatLength formats', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 15000 }), tenths => {
        expect(parseLength(formatLength(tenths / 10))).toEqual({ valueMm: tenths / 10 });
      }),
    );
  });
});

describe('parseRoundedLength', () => {
  test.each([
    ['715.51', 'up', 715.6],
    ['715.59', 'down', 715.5],
    ['99.99', 'up', 100],
  ])('rounds %s %s to %d', (text, direction, valueMm) => {
    expect(parseRoundedLength(text, direction)).toEqual({ valueMm, isRounded: true });
  });

  test('does not report a trailing zero as rounding', () => {
    expect(parseRoundedLength('715.50', 'up')).toEqual({ valueMm: 715.5, isRounded: false });
  });
});
