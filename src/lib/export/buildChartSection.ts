import { buildRangeChart, type RangeChart } from '../comparison/buildRangeChart';
import type { Comparison } from '../comparison/compareDevices';
import { getShortDeviceName } from '../comparison/describeComparison';
import type { Bounds, Shape } from '../diagram/scene';
import { applyOpacity, createCenteredBounds, createGroup, createRect } from '../diagram/shapes';
import { createText, createTextRun } from '../diagram/textShapes';
import type { RackSide } from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import { getAxisFraction, type LengthRange } from '../length/lengthRange';
import {
  alignLeft,
  alignRight,
  createColumn,
  createJustifiedRow,
  createRectBlock,
  createRow,
  createTextBlock,
  type Block,
  type ReportContext,
} from './blocks';
import { formatLengthRange } from './describeInputs';
import { buildVerdictIcon } from './icons';
import {
  COLUMN_GAP,
  CONTENT_WIDTH,
  ICON_GAP,
  INLINE_ICON_SIZE,
  reportColors,
  textStyles,
} from './reportStyles';
import { createRowNumber, ROW_NUMBER_WIDTH } from './tables';
import { truncateText } from './wrapText';

const ROW_HEIGHT = 24;
const COLUMN_WIDTHS = { icon: 24, name: 176, range: 130 };
const PLOT_LEFT = ROW_NUMBER_WIDTH + COLUMN_WIDTHS.icon + COLUMN_WIDTHS.name;
const PLOT_WIDTH = CONTENT_WIDTH - PLOT_LEFT - COLUMN_WIDTHS.range;
const CHART_GAP = 12;
/** A chart with more rows repeats its axis at the top. */
const MAX_SINGLE_AXIS_ROW_COUNT = 12;
const BAR_HEIGHT = 10;
/** Keeps a range of one position visible on both sides of the marker. */
const MIN_RANGE_WIDTH = 6;
const GRID_LINE_WIDTH = 1;
const MARKER_WIDTH = 2;
const TRACK_COLOR = applyOpacity(reportColors.mutedText, 0.1);
const COMMON_RANGE_COLOR = applyOpacity(reportColors.verdict.OK, 0.2);

function getPlotX(valueMm: number, { axis }: RangeChart): number {
  return getAxisFraction(valueMm, axis) * PLOT_WIDTH;
}

function getRangeBounds(
  range: LengthRange,
  chart: RangeChart,
  centerY: number,
  height: number,
): Bounds {
  const left = getPlotX(range.minMm, chart);
  const right = getPlotX(range.maxMm, chart);
  const width = Math.max(right - left, MIN_RANGE_WIDTH);
  return createCenteredBounds((left + right) / 2, centerY, width, height);
}

function buildBar(range: LengthRange, chart: RangeChart, context: ReportContext): Block {
  const createBar = (barRange: LengthRange, color: string): Shape =>
    createRect(getRangeBounds(barRange, chart, ROW_HEIGHT / 2, BAR_HEIGHT), color, BAR_HEIGHT / 2);
  const shapes = [createBar(chart.axis, TRACK_COLOR), createBar(range, reportColors.verdict.OK)];
  const text = createTextBlock(
    context,
    formatLengthRange(range.minMm, range.maxMm),
    textStyles.caption,
  );
  return createRow([
    { width: PLOT_WIDTH, height: ROW_HEIGHT, shapes },
    alignRight(text, COLUMN_WIDTHS.range),
  ]);
}

/** The text is on the longer side of the position marker, so that the marker does not cross it. */
function buildNoRangeText(chart: RangeChart, context: ReportContext): Block {
  const { t, measureTextWidth } = context;
  const run = createTextRun(t('comparison.noRange'), textStyles.caption, measureTextWidth);
  const markerX = getPlotX(chart.positionMm, chart);
  const direction = markerX < PLOT_WIDTH / 2 ? 1 : -1;
  const centerX = markerX + direction * (CHART_GAP + run.width / 2);
  const background = createCenteredBounds(centerX, ROW_HEIGHT / 2, run.width, ROW_HEIGHT);
  const shapes = [
    createRect(background, reportColors.surface),
    createText(run, centerX, ROW_HEIGHT / 2, 'center'),
  ];
  return { width: PLOT_WIDTH, height: ROW_HEIGHT, shapes };
}

function buildRows(comparison: Comparison, chart: RangeChart, context: ReportContext): Block[] {
  const maxNameWidth = COLUMN_WIDTHS.name - CHART_GAP;
  return chart.rows.map(({ entry, range }, index) => {
    const fullName = getShortDeviceName(comparison, entry);
    const name = truncateText(fullName, textStyles.body, maxNameWidth, context.measureTextWidth);
    return createRow([
      createRowNumber(context, index),
      alignLeft(buildVerdictIcon(entry.result.overall, INLINE_ICON_SIZE), COLUMN_WIDTHS.icon),
      alignLeft(createTextBlock(context, name, textStyles.body), COLUMN_WIDTHS.name),
      range ? buildBar(range, chart, context) : buildNoRangeText(chart, context),
    ]);
  });
}

/** Adds the grid and the common range behind `rows`, and the current rail position over them. */
function addPlotMarks(rows: Block, chart: RangeChart): Block {
  const { height } = rows;
  const createLine = (valueMm: number, width: number, color: string): Shape =>
    createRect(createCenteredBounds(getPlotX(valueMm, chart), height / 2, width, height), color);

  const grid = chart.ticksMm.map(tickMm =>
    createLine(tickMm, GRID_LINE_WIDTH, reportColors.border),
  );
  if (chart.commonRange) {
    const bounds = getRangeBounds(chart.commonRange, chart, height / 2, height);
    grid.push(createRect(bounds, COMMON_RANGE_COLOR));
  }
  const marker = createLine(chart.positionMm, MARKER_WIDTH, reportColors.text);
  return {
    ...rows,
    shapes: [createGroup(grid, PLOT_LEFT, 0), ...rows.shapes, createGroup([marker], PLOT_LEFT, 0)],
  };
}

function buildAxis(chart: RangeChart, { measureTextWidth }: ReportContext): Block {
  const shapes = chart.ticksMm.map(tickMm => {
    const run = createTextRun(formatLength(tickMm), textStyles.caption, measureTextWidth);
    return createText(run, PLOT_LEFT + getPlotX(tickMm, chart), ROW_HEIGHT / 2, 'center');
  });
  return { width: CONTENT_WIDTH, height: ROW_HEIGHT, shapes };
}

function buildLegend(chart: RangeChart, context: ReportContext): Block {
  const { t } = context;
  const buildItem = (text: string, swatchWidth: number, color: string): Block => {
    const swatch = createRectBlock(swatchWidth, INLINE_ICON_SIZE, color);
    return createRow([swatch, createTextBlock(context, text, textStyles.caption)], ICON_GAP);
  };

  const positionText = t('comparison.legend.current', { position: formatLength(chart.positionMm) });
  const items = [buildItem(positionText, MARKER_WIDTH, reportColors.text)];
  if (chart.commonRange) {
    items.unshift(buildItem(t('comparison.legend.common'), INLINE_ICON_SIZE, COMMON_RANGE_COLOR));
  }
  return createRow(items, COLUMN_GAP);
}

/** Builds the chart of the positions of `rail` that are OK for each device and for all of them. */
export function buildChartSection(
  comparison: Comparison,
  rail: RackSide,
  context: ReportContext,
): Block {
  const chart = buildRangeChart(comparison, rail);
  const title = createTextBlock(
    context,
    context.t(`comparison.chartTitle.${rail}`),
    textStyles.strong,
  );
  const header = createJustifiedRow(title, buildLegend(chart, context), CONTENT_WIDTH);
  const plot = addPlotMarks(createColumn(buildRows(comparison, chart, context)), chart);
  const axis = buildAxis(chart, context);
  const blocks = chart.rows.length > MAX_SINGLE_AXIS_ROW_COUNT ? [axis, plot, axis] : [plot, axis];
  return createColumn([header, createColumn(blocks)], CHART_GAP);
}
