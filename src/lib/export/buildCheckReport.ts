import { buildDiagramScene } from '../diagram/buildDiagramScene';
import { LABEL_INSET } from '../diagram/labelPositions';
import type { Scene } from '../diagram/scene';
import { createGroup } from '../diagram/shapes';
import { computeFit, getSideResult, type CheckResult } from '../fit/computeFit';
import { describeLimit, describeVerdictReason, listResultNotes } from '../fit/describeFit';
import { RACK_SIDES, type CheckInput, type RackSide } from '../fit/schemas';
import { formatClearance } from '../length/formatLength';
import { reportPalette } from '../theme/diagramPalettes';
import {
  createCard,
  createColumn,
  createJustifiedRow,
  createListBlock,
  createRow,
  createTextBlock,
  type Block,
  type ReportContext,
} from './blocks';
import { buildInputTables } from './buildInputTables';
import { buildReportPage, type ReportOptions } from './buildReportPage';
import { buildVerdictLabel } from './buildVerdictLabel';
import { formatClearanceFormula } from './describeInputs';
import {
  CARD_PADDING,
  COLUMN_GAP,
  CONTENT_WIDTH,
  getColumnWidth,
  reportColors,
  textStyles,
} from './reportStyles';
import { createHeading } from './tables';

const DIAGRAM_SCALE = 1.5;

export interface CheckReportOptions extends ReportOptions {
  input: CheckInput;
}

function buildDiagram(input: CheckInput, result: CheckResult, context: ReportContext): Block {
  const { height, shapes } = buildDiagramScene({
    input,
    // The caption has room for the unchecked items, so they do not cover the drawing.
    result: { ...result, uncheckedItems: [] },
    width: CONTENT_WIDTH / DIAGRAM_SCALE + 2 * LABEL_INSET,
    palette: reportPalette,
    t: context.t,
    measureTextWidth: context.measureTextWidth,
  });
  return {
    width: CONTENT_WIDTH,
    height: height * DIAGRAM_SCALE,
    shapes: [createGroup(shapes, -LABEL_INSET * DIAGRAM_SCALE, 0, DIAGRAM_SCALE)],
  };
}

function buildClearanceCard(
  input: CheckInput,
  result: CheckResult,
  side: RackSide,
  context: ReportContext,
): Block {
  const { t } = context;
  const { clearanceMm, state, limit } = getSideResult(result, side);
  const width = getColumnWidth(RACK_SIDES.length) - 2 * CARD_PADDING.x;
  const color = reportColors.verdict[state];
  const title = createTextBlock(context, t(`fit.clearance.${side}`), textStyles.strong);
  const valueText = `${formatClearance(clearanceMm)} mm`;
  const details = [formatClearanceFormula(input, side, limit), describeLimit(limit, t)];

  const content = createColumn([
    createJustifiedRow(title, buildVerdictLabel(state, context), width),
    createTextBlock(context, valueText, { ...textStyles.title, color }),
    createTextBlock(context, details.join('\n'), textStyles.caption, width),
  ]);
  return createCard(content, reportColors.background);
}

function buildNotes(input: CheckInput, result: CheckResult, context: ReportContext): Block[] {
  const notes = listResultNotes(input, result, context.t);
  if (notes.length === 0) return [];
  const text = createListBlock(context, notes, textStyles.muted);
  return [createRow([createHeading(context, context.t('report.notes')), text], CARD_PADDING.x)];
}

/** Builds the exported image of one check: the diagram with a caption of every input and result. */
export function buildCheckReport(options: CheckReportOptions): Scene {
  const { input, t } = options;
  const result = computeFit(input);
  const clearanceCards = RACK_SIDES.map(side => buildClearanceCard(input, result, side, options));

  return buildReportPage(
    {
      deviceName: input.deviceName,
      verdict: result.overall,
      reason: describeVerdictReason(input, result, t),
      sections: [
        buildDiagram(input, result, options),
        ...buildInputTables(input, options),
        createRow(clearanceCards, COLUMN_GAP, 'top'),
        ...buildNotes(input, result, options),
      ],
      footnote: t('report.scaleNote'),
    },
    options,
  );
}
