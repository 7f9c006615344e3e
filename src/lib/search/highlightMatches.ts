import { normalizeText, removeSeparators } from './normalizeText';
import { parseQuery } from './parseQuery';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Approximates a grapheme cluster, because Hermes has no Intl.Segmenter: a code point with the
 * accents, kana voicing marks, variation selector, skin tone and joined emoji that follow it.
 */
const GRAPHEME_PATTERN =
  /[^](?:[\u0300-\u036f]|\u3099|\u309a|\uff9e|\uff9f|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

/** A half-open range of UTF-16 offsets. */
interface MatchRange {
  start: number;
  end: number;
}

function findOccurrences(searchText: string, token: string): MatchRange[] {
  const ranges: MatchRange[] = [];
  let start = searchText.indexOf(token);
  while (start !== -1) {
    const end = start + token.length;
    ranges.push({ start, end });
    start = searchText.indexOf(token, end);
  }
  return ranges;
}

/** Splits `text` at the matches of findSubstringMatches. The segments concatenate to `text`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const { tokens, isLiteral } = parseQuery(query);
  if (tokens.length === 0) return [{ text, isMatch: false }];

  // Normalization changes lengths, so each grapheme keeps its own part of the search text.
  const graphemes = (text.match(GRAPHEME_PATTERN) ?? []).map(grapheme => {
    const normalizedText = normalizeText(grapheme);
    return {
      text: grapheme,
      searchText: isLiteral ? normalizedText : removeSeparators(normalizedText),
    };
  });
  const searchText = graphemes.map(grapheme => grapheme.searchText).join('');
  const ranges = tokens.flatMap(token => findOccurrences(searchText, token));

  const segments: TextSegment[] = [];
  let start = 0;
  for (const grapheme of graphemes) {
    const end = start + grapheme.searchText.length;
    // A removed separator has start === end, so it matches only strictly inside a range.
    const isMatch = ranges.some(range => range.start < end && start < range.end);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += grapheme.text;
    else segments.push({ text: grapheme.text, isMatch });
    start = end;
  }
  return segments;
}
