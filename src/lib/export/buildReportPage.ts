import type { Scene } from '../diagram/scene';
import type { Verdict } from '../fit/verdict';
import { formatDateTime } from '../i18n/formatDateTime';
import type { Language } from '../records/settings';
import {
  addBackground,
  addPadding,
  alignLeft,
  createCard,
  createColumn,
  createJustifiedRow,
  createListBlock,
  createRow,
  createTextBlock,
  type Block,
  type ReportContext,
} from './blocks';
import { buildAppIcon, buildVerdictIcon } from './icons';
import {
  COLUMN_GAP,
  CONTENT_WIDTH,
  ICON_GAP,
  REPORT_PADDING,
  reportColors,
  SECTION_GAP,
  textStyles,
} from './reportStyles';

const APP_NAME = 'RackGauge';
const APP_ICON_SIZE = 22;
const BADGE = { iconSize: 30, iconGap: 12, maxTextWidth: 340 };

/** The parameters of every report builder. */
export interface ReportOptions extends ReportContext {
  name: string;
  /** ISO 8601. */
  timestamp: string;
  language: Language;
}

interface ReportContent {
  deviceName?: string;
  verdict: Verdict;
  reason: string;
  sections: Block[];
  footnote: string;
}

function buildVerdictBadge({ verdict, reason }: ReportContent, context: ReportContext): Block {
  const color = reportColors.verdict[verdict];
  const text = createColumn([
    createTextBlock(context, context.t(`fit.verdict.${verdict}`), { ...textStyles.readout, color }),
    createTextBlock(context, reason, { ...textStyles.caption, color }, BADGE.maxTextWidth),
  ]);
  const content = createRow([buildVerdictIcon(verdict, BADGE.iconSize), text], BADGE.iconGap);
  return createCard(content, reportColors.verdictContainer[verdict]);
}

function buildHeader(content: ReportContent, options: ReportOptions): Block {
  const { name, timestamp, language, measureTextWidth } = options;
  const badge = buildVerdictBadge(content, options);
  const maxWidth = CONTENT_WIDTH - badge.width - COLUMN_GAP;

  const isLongName = measureTextWidth(name, textStyles.title) > maxWidth;
  const titleStyle = isLongName ? textStyles.large : textStyles.title;
  // The name defaults to the device name, which is then not repeated below it.
  const deviceNames = content.deviceName && content.deviceName !== name ? [content.deviceName] : [];
  const details = [...deviceNames, formatDateTime(timestamp, language)];

  const heading = createColumn([
    createTextBlock(options, name, titleStyle, maxWidth),
    createListBlock(options, details, textStyles.muted, maxWidth),
  ]);
  const alignment = heading.height > badge.height ? 'top' : 'center';
  return createRow([alignLeft(heading, maxWidth), badge], COLUMN_GAP, alignment);
}

function buildFooter(footnote: string, context: ReportContext): Block {
  const appName = createTextBlock(context, APP_NAME, textStyles.strongCaption);
  return createJustifiedRow(
    createRow([buildAppIcon(APP_ICON_SIZE), appName], ICON_GAP),
    createTextBlock(context, footnote, textStyles.caption),
    CONTENT_WIDTH,
  );
}

/** Builds a white page that holds the header, `content.sections` and the footer. */
export function buildReportPage(content: ReportContent, options: ReportOptions): Scene {
  const body = createColumn(
    [buildHeader(content, options), ...content.sections, buildFooter(content.footnote, options)],
    SECTION_GAP,
  );
  const page = addPadding(alignLeft(body, CONTENT_WIDTH), REPORT_PADDING);
  return addBackground(page, reportColors.surface);
}
