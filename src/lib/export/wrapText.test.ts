import { truncateText, wrapText } from './wrapText';

const STYLE = { fontSize: 10, weight: 'regular' } as const;

/** Measures each UTF-16 unit as 1, so that a limit can fall inside a surrogate pair. */
function measureLength(text: string): number {
  return text.length;
}

describe('wrapText', () => {
  test.each([
    ['keeps text that fits on one line', 'Row B U12', 9, ['Row B U12']],
    ['returns one empty line for empty text', '', 9, ['']],
    ['breaks English at spaces', 'front rail position', 12, ['front rail', 'position']],
    ['breaks at a line feed', 'front\nrear', 20, ['front', 'rear']],
    ['replaces a tab with a space', 'a\tb', 9, ['a b']],
    ['splits a word that is wider than a line', 'ABCDEFGHIJ', 4, ['ABCD', 'EFGH', 'IJ']],
    ['keeps a number with its unit', 'rail at 115 mm.', 12, ['rail at', '115 mm.']],
    ['keeps a number with its unit in Japanese', '奥行が 90 mmです', 7, ['奥行が', '90 mmです']],
    ['breaks Japanese between characters', '前面扉と背面扉', 4, ['前面扉と', '背面扉']],
    ['keeps a katakana word whole', '前後のアングル', 5, ['前後の', 'アングル']],
    ['starts no line with 。', '搭載可能。確認', 4, ['搭載可', '能。確認']],
    ['starts no line with 、', '有効奥行、機器', 4, ['有効奥', '行、機器']],
    ['starts no line with 。 after a long word', 'ABCDEFGH。', 4, ['ABCD', 'EFG', 'H。']],
    ['ends no line with an opening bracket', '電源線（背面）', 4, ['電源線', '（背面）']],
    ['keeps a surrogate pair whole', '𠮷𠮷𠮷', 3, ['𠮷', '𠮷', '𠮷']],
    ['keeps a joined emoji whole', '👩‍🔧👩‍🔧', 7, ['👩‍🔧', '👩‍🔧']],
  ])('%s', (_, text, maxWidth, expected) => {
    expect(wrapText(text, STYLE, maxWidth, measureLength)).toEqual(expected);
  });
});

describe('truncateText', () => {
  test.each([
    ['keeps text that fits', 'SX-2200', 7, 'SX-2200'],
    ['ends longer text with an ellipsis', 'SX-2200', 5, 'SX-2…'],
    ['keeps a surrogate pair whole', '𠮷𠮷𠮷', 4, '𠮷…'],
  ])('%s', (_, text, maxWidth, expected) => {
    expect(truncateText(text, STYLE, maxWidth, measureLength)).toBe(expected);
  });
});
