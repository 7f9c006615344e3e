import type { FontStyle, MeasureTextWidth } from '../diagram/scene';

const ELLIPSIS = '…';
/** A flag, or a code point with its marks, emoji modifiers and zero-width-joined successors. */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;
/** Japanese text and emoji, which allow a line break without a space. */
const FULL_WIDTH = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{1F000}-\u{3FFFF}]/u;
const KATAKANA_WORD = /^[ァ-ヺー]+$/;
const PROHIBITED_AT_LINE_START =
  /^[ 。、，．：；！？）］｝」』】〕〉》・ー〜～々ぁぃぅぇぉっゃゅょァィゥェォッャュョ…·,.:;!?)\]}]/;
const PROHIBITED_AT_LINE_END = /[（［｛「『【〔〈《([{]$/;
const TRAILING_NUMBER = /\d ?$/;
const LEADING_UNIT = /^(mm\b|台)/;

/** Tells whether a line may break between `before` and `after`, which are lists of graphemes. */
type BreakRule = (before: string[], after: string[]) => boolean;

const isBreakPermitted: BreakRule = (before, after) => {
  const textBefore = before.join('');
  const textAfter = after.join('');
  if (TRAILING_NUMBER.test(textBefore) && LEADING_UNIT.test(textAfter)) return false;
  return !PROHIBITED_AT_LINE_END.test(textBefore) && !PROHIBITED_AT_LINE_START.test(textAfter);
};

const isWordBoundary: BreakRule = (before, after) => {
  const previous = before.at(-1);
  const pair = `${previous}${after[0]}`;
  const isBoundary = previous === ' ' || (FULL_WIDTH.test(pair) && !KATAKANA_WORD.test(pair));
  return isBoundary && isBreakPermitted(before, after);
};

/** Each rule applies only to a segment that the previous rule left wider than a line. */
const BREAK_RULES: BreakRule[] = [isWordBoundary, isBreakPermitted, () => true];
/** The number of graphemes on each side of a position that a BreakRule needs. */
const CONTEXT_LENGTH = 3;

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

function normalizeWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function splitByRule(text: string, canBreak: BreakRule): string[] {
  const graphemes = splitGraphemes(text);
  const segments: string[] = [];
  let startIndex = 0;
  for (let index = 1; index <= graphemes.length; index++) {
    const before = graphemes.slice(Math.max(index - CONTEXT_LENGTH, 0), index);
    const after = graphemes.slice(index, index + CONTEXT_LENGTH);
    if (after.length > 0 && !canBreak(before, after)) continue;
    segments.push(graphemes.slice(startIndex, index).join(''));
    startIndex = index;
  }
  return segments;
}

/** Breaks `text` at each "\n" and wherever a line would be wider than `maxWidth`. */
export function wrapText(
  text: string,
  style: FontStyle,
  maxWidth: number,
  measureTextWidth: MeasureTextWidth,
): string[] {
  const measureVisibleWidth = (part: string): number => measureTextWidth(part.trimEnd(), style);

  function splitToFit(segment: string, [rule, ...fallbackRules]: BreakRule[]): string[] {
    if (!rule || measureVisibleWidth(segment) <= maxWidth) return [segment];
    return splitByRule(segment, rule).flatMap(part => splitToFit(part, fallbackRules));
  }

  return text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const segment of splitToFit(normalizeWhitespace(paragraph), BREAK_RULES)) {
      if (line !== '' && lineWidth + measureVisibleWidth(segment) > maxWidth) {
        lines.push(line.trim());
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += measureTextWidth(segment, style);
    }
    return [...lines, line.trim()];
  });
}

/** Returns `text` as one line, ending in an ellipsis if all of it is wider than `maxWidth`. */
export function truncateText(
  text: string,
  style: FontStyle,
  maxWidth: number,
  measureTextWidth: MeasureTextWidth,
): string {
  const line = normalizeWhitespace(text);
  if (measureTextWidth(line, style) <= maxWidth) return line;

  let prefix = '';
  let width = measureTextWidth(ELLIPSIS, style);
  for (const grapheme of splitGraphemes(line)) {
    width += measureTextWidth(grapheme, style);
    if (width > maxWidth) break;
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
