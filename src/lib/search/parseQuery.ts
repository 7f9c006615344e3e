import { normalizeText, removeSeparators } from './normalizeText';

export interface ParsedQuery {
  /** Normalized and nonempty. A blank query has none. */
  tokens: string[];
  /** True when the query holds only separators, which are then matched instead of ignored. */
  isLiteral: boolean;
}

export function parseQuery(query: string): ParsedQuery {
  const words: string[] = normalizeText(query).match(/\S+/g) ?? [];
  const tokens = words.map(removeSeparators).filter(token => token !== '');
  return tokens.length > 0 ? { tokens, isLiteral: false } : { tokens: words, isLiteral: true };
}
