import Fuse, { type IFuseOptions } from 'fuse.js';

import { normalizeText, removeSeparators } from './normalizeText';
import { parseQuery } from './parseQuery';

const MAX_FUZZY_MATCH_COUNT = 20;

interface SearchEntry<T> {
  record: T;
  normalizedText: string;
  /** normalizedText without separators. */
  compactText: string;
}

export interface SearchIndex<T> {
  entries: SearchEntry<T>[];
  /** Built by the first call of findFuzzyMatches. */
  fuse?: Fuse<SearchEntry<T>>;
}

const FUSE_OPTIONS = {
  keys: ['compactText'],
  // Both the entries and the query are already in lower case.
  isCaseSensitive: true,
  ignoreLocation: true,
  // One edit per three characters of a token. Two swapped letters count as two edits.
  threshold: 0.34,
  useTokenSearch: true,
  tokenize: /\S+/g,
  tokenMatch: 'all',
} satisfies IFuseOptions<unknown>;

export function createSearchIndex<T>(
  records: T[],
  getSearchText: (record: T) => string,
): SearchIndex<T> {
  const entries = records.map(record => {
    const normalizedText = normalizeText(getSearchText(record));
    return { record, normalizedText, compactText: removeSeparators(normalizedText) };
  });
  return { entries };
}

/** Returns the records that contain every token of `query`, in index order; all when it is blank. */
export function findSubstringMatches<T>(index: SearchIndex<T>, query: string): T[] {
  const { tokens, isLiteral } = parseQuery(query);
  let { entries } = index;
  for (const token of tokens) {
    entries = entries.filter(entry =>
      (isLiteral ? entry.normalizedText : entry.compactText).includes(token),
    );
  }
  return entries.map(entry => entry.record);
}

/** Returns the records most similar to `query`, best first. Too slow to call on each keystroke. */
export function findFuzzyMatches<T>(index: SearchIndex<T>, query: string): T[] {
  const { tokens, isLiteral } = parseQuery(query);
  if (isLiteral) return [];
  index.fuse ??= new Fuse(index.entries, FUSE_OPTIONS);

  // fuse.js scans every entry once per token, so the longest token first narrows the entries.
  let { fuse } = index;
  if (tokens.length > 1) {
    const longestToken = tokens.reduce((longest, token) =>
      token.length > longest.length ? token : longest,
    );
    const candidates = fuse.search(longestToken).map(result => result.item);
    fuse = new Fuse(candidates, FUSE_OPTIONS);
  }
  return fuse
    .search(tokens.join(' '), { limit: MAX_FUZZY_MATCH_COUNT })
    .map(result => result.item.record);
}
