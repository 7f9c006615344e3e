import fc from 'fast-check';

import { splitByMatches } from './highlightMatches';

function bracketMatches(text: string, query: string): string {
  return splitByMatches(text, query)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('returns one unmatched segment for a blank query', () => {
  expect(splitByMatches('Acme R740', ' ')).toEqual([{ text: 'Acme R740', isMatch: false }]);
});

test.each([
  ['each token', 'Acme StackServer R740xd', 'r740 acme', '[Acme] StackServer [R740]xd'],
  ['each occurrence', 'SX-48 48P', '48', 'SX-[48] [48]P'],
  ['overlapping tokens as one segment', 'R740xd', 'r74 40x', '[R740x]d'],
  ['a separator inside a match', 'C-9300-48-P', '930048', 'C-[9300-48]-P'],
  ['full-width text', 'Ｒ７４０ｘｄ', 'r740', '[Ｒ７４０]ｘｄ'],
  ['half-width kana with its voicing mark', 'ｽﾄﾚｰｼﾞ装置', 'れーじ', 'ｽﾄ[ﾚｰｼﾞ]装置'],
  ['text after a character that expands', '㈱ミナト MX2', 'mx', '㈱ミナト [MX]2'],
  ['a whole emoji sequence', 'Lab 👩🏽‍💻 rack', '👩', 'Lab [👩🏽‍💻] rack'],
  ['a query of only separators', 'A/1', '/', 'A[/]1'],
  ['nothing when no token occurs', 'Acme R740', 'r640', 'Acme R740'],
])('marks %s', (_description, text, query, expected) => {
  expect(bracketMatches(text, query)).toBe(expected);
});

test('returns segments that concatenate to the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary' }), (prefix, query) => {
      const segments = splitByMatches(prefix + query, query);

      expect(segments.map(segment => segment.text).join('')).toBe(prefix + query);
    }),
  );
});
