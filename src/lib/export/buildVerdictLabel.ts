import type { Verdict } from '../fit/verdict';
import { createRow, createTextBlock, type Block, type ReportContext } from './blocks';
import { buildVerdictIcon } from './icons';
import { ICON_GAP, INLINE_ICON_SIZE, reportColors, textStyles } from './reportStyles';

/** Builds the icon and the word of `verdict`, in its color. */
export function buildVerdictLabel(verdict: Verdict, context: ReportContext): Block {
  const style = { ...textStyles.strong, color: reportColors.verdict[verdict] };
  const word = createTextBlock(context, context.t(`fit.verdict.${verdict}`), style);
  return createRow([buildVerdictIcon(verdict, INLINE_ICON_SIZE), word], ICON_GAP);
}
