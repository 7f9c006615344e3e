import type { Comparison, ComparisonEntry } from '../comparison/compareDevices';
import { describeComparisonAdvice, describeOkCount } from '../comparison/describeComparison';
import type { Scene } from '../diagram/scene';
import { getSideResult } from '../fit/computeFit';
import { describeVerdictReason, listResultNotes } from '../fit/describeFit';
import { RACK_SIDES, type Rack, type RackSide } from '../fit/schemas';
import { formatClearance } from '../length/formatLength';
import { getDeviceName } from '../records/device';
import {
  alignLeft,
  alignRight,
  createCard,
  createColumn,
  createListBlock,
  createRow,
  createTextBlock,
  type Block,
  type ReportContext,
} from './blocks';
import { buildChartSection } from './buildChartSection';
import { buildReportPage, type ReportOptions } from './buildReportPage';
import { buildVerdictLabel } from './buildVerdictLabel';
import { listRackRows } from './describeInputs';
import { CARD_PADDING, CONTENT_WIDTH, reportColors, textStyles } from './reportStyles';
import { createHeading, createRowNumber, createTable, ROW_NUMBER_WIDTH } from './tables';

const CARD_CONTENT_WIDTH = CONTENT_WIDTH - 2 * CARD_PADDING.x;
const VERDICT_WIDTH = 92;
const CLEARANCE_WIDTH = 104;
const DETAILS_WIDTH = CONTENT_WIDTH - ROW_NUMBER_WIDTH - VERDICT_WIDTH;
const NAME_WIDTH = DETAILS_WIDTH - RACK_SIDES.length * CLEARANCE_WIDTH;
const ROW_PADDING_Y = 7;

export interface ComparisonReportOptions extends ReportOptions {
  comparison: Comparison;
  chartRail: RackSide;
}

function buildRackCard(rack: Rack, context: ReportContext): Block {
  const rows = listRackRows(rack, context.t);
  const cells = rows.map(({ label, value }) => {
    const cell = createColumn([
      createTextBlock(context, label, textStyles.caption),
      createTextBlock(context, value, textStyles.large),
    ]);
    return alignLeft(cell, CARD_CONTENT_WIDTH / rows.length);
  });
  return createCard(createRow(cells), reportColors.background);
}

function buildAdviceCard(options: ComparisonReportOptions): Block {
  const advice = describeComparisonAdvice(options.comparison, options.chartRail, options.t);
  const text = createTextBlock(options, advice, textStyles.body, CARD_CONTENT_WIDTH);
  return createCard(alignLeft(text, CARD_CONTENT_WIDTH), reportColors.accentContainer);
}

function buildDeviceRow(entry: ComparisonEntry, index: number, context: ReportContext): Block {
  const { device, input, result } = entry;
  const { t } = context;
  const name = createTextBlock(context, getDeviceName(device), textStyles.strong, NAME_WIDTH);
  const clearances = RACK_SIDES.map(side => {
    const { clearanceMm, state } = getSideResult(result, side);
    const style = { ...textStyles.strong, color: reportColors.verdict[state] };
    const text = createTextBlock(context, `${formatClearance(clearanceMm)} mm`, style);
    return alignRight(text, CLEARANCE_WIDTH);
  });
  const remarks = [describeVerdictReason(input, result, t), ...listResultNotes(input, result, t)];
  const details = createColumn([
    createRow([alignLeft(name, NAME_WIDTH), ...clearances], 0, 'top'),
    createListBlock(context, remarks, textStyles.caption, DETAILS_WIDTH),
  ]);
  const verdict = alignLeft(buildVerdictLabel(result.overall, context), VERDICT_WIDTH);
  return createRow([createRowNumber(context, index), verdict, details], 0, 'top');
}

function buildDeviceTable(entries: ComparisonEntry[], context: ReportContext): Block {
  const { t } = context;
  const header = createRow([
    alignLeft(createHeading(context, '#'), ROW_NUMBER_WIDTH),
    alignLeft(createHeading(context, t('report.verdict')), VERDICT_WIDTH),
    alignLeft(createHeading(context, t('fields.section.device')), NAME_WIDTH),
    ...RACK_SIDES.map(side =>
      alignRight(createHeading(context, t(`fit.side.${side}`)), CLEARANCE_WIDTH),
    ),
  ]);
  const rows = entries.map((entry, index) => buildDeviceRow(entry, index, context));
  return createTable(header, rows, ROW_PADDING_Y);
}

/** Builds the exported image of several devices on the same rails. */
export function buildComparisonReport(options: ComparisonReportOptions): Scene {
  const { comparison, chartRail, t } = options;
  return buildReportPage(
    {
      verdict: comparison.overall,
      reason: describeOkCount(comparison, t),
      sections: [
        buildRackCard(comparison.rack, options),
        buildChartSection(comparison, chartRail, options),
        buildAdviceCard(options),
        buildDeviceTable(comparison.entries, options),
      ],
      footnote: t('report.clearanceNote'),
    },
    options,
  );
}
