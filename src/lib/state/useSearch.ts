import { useEffect, useMemo, useState } from 'react';

import { createSearchIndex, findFuzzyMatches, findSubstringMatches } from '../search/searchIndex';

/** A fuzzy search of 10,000 names takes too long to run on every keystroke. */
const FUZZY_DEBOUNCE_MS = 300;

export interface Search<T> {
  query: string;
  setQuery(query: string): void;
  /** The key of the uncontrolled SearchField, which is cleared by remounting. */
  fieldKey: string | undefined;
  matches: T[];
  /** Fuzzy matches. Empty unless `matches` is empty. */
  similarRecords: T[];
}

/**
 * `getSearchText` must keep its identity between renders. A new `lastSavedAt` clears the query,
 * which could otherwise hide the record that was just saved.
 */
export function useSearch<T>(
  records: T[],
  getSearchText: (record: T) => string,
  lastSavedAt: string | undefined,
): Search<T> {
  const [query, setQuery] = useState('');
  const [fieldKey, setFieldKey] = useState(lastSavedAt);
  if (lastSavedAt !== undefined && lastSavedAt !== fieldKey) {
    setFieldKey(lastSavedAt);
    setQuery('');
  }

  const index = useMemo(() => createSearchIndex(records, getSearchText), [records, getSearchText]);
  const matches = useMemo(() => findSubstringMatches(index, query), [index, query]);
  const [fuzzyResult, setFuzzyResult] = useState<{ query: string; records: T[] }>();

  useEffect(() => {
    if (matches.length > 0 || query.trim() === '') return undefined;
    const timer = setTimeout(
      () => setFuzzyResult({ query, records: findFuzzyMatches(index, query) }),
      FUZZY_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [index, query, matches]);

  const isFuzzyResultCurrent = matches.length === 0 && fuzzyResult?.query === query;
  return {
    query,
    setQuery,
    fieldKey,
    matches,
    similarRecords: isFuzzyResultCurrent ? fuzzyResult.records : [],
  };
}
