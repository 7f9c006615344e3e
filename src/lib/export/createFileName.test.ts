import fc from 'fast-check';

import { createFileName } from './createFileName';

test.each([
  ['keeps spaces', 'Row B U12', 'Row B U12.png'],
  ['keeps Japanese', 'B列 ラック4', 'B列 ラック4.png'],
  ['keeps an inner dot', 'L 700.7', 'L 700.7.png'],
  ['replaces path and URL syntax', 'a/b\\c#d?e%f', 'a b c d e f.png'],
  ['replaces characters that Windows rejects', 'a:*"<>|b', 'a b.png'],
  ['replaces control characters', 'a\n\0b', 'a b.png'],
  ['replaces an unpaired surrogate', 'a\uD83Db', 'a b.png'],
  ['removes a parent directory prefix', '../../rack', 'rack.png'],
  ['changes a Windows device name', 'AUX', 'AUX_.png'],
  ['falls back for dots only', '...', 'RackGauge.png'],
  ['falls back for a blank name', ' \u3000 ', 'RackGauge.png'],
])('%s', (_, name, expected) => {
  expect(createFileName(name, 'png')).toBe(expected);
});

test.each([
  { character: '奥', expectedCount: 66 },
  { character: 'が', expectedCount: 33 },
  { character: '😀', expectedCount: 50 },
])('truncates 80 of $character to $expectedCount', ({ character, expectedCount }) => {
  expect(createFileName(character.repeat(80), 'csv')).toBe(
    `${character.repeat(expectedCount)}.csv`,
  );
});

test('returns at most 255 bytes for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), name => {
      const fileName = createFileName(name, 'json');

      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
    }),
  );
});
