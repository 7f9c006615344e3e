import type { CheckInput } from '../fit/schemas';
import {
  alignLeft,
  createJustifiedRow,
  createRow,
  createTextBlock,
  type Block,
  type ReportContext,
} from './blocks';
import { listCableRows, listDeviceRows, listRackRows, type InputRow } from './describeInputs';
import { COLUMN_GAP, getColumnWidth, textStyles } from './reportStyles';
import { createHeading, createTable } from './tables';

const ROW_PADDING_Y = 4.5;
/** More cables than this get their own section, of CABLE_COLUMN_COUNT columns. */
const MAX_SINGLE_COLUMN_CABLE_COUNT = 7;
const CABLE_COLUMN_COUNT = 3;

interface InputTable {
  heading: string;
  rows: InputRow[];
}

function buildTableSection(tables: InputTable[], context: ReportContext): Block {
  const width = getColumnWidth(tables.length);
  const buildRow = ({ label, value }: InputRow): Block =>
    createJustifiedRow(
      createTextBlock(context, label, textStyles.body),
      createTextBlock(context, value, textStyles.strong),
      width,
    );
  const blocks = tables.map(({ heading, rows }) => {
    const header = alignLeft(createHeading(context, heading), width);
    return createTable(header, rows.map(buildRow), ROW_PADDING_Y);
  });
  return createRow(blocks, COLUMN_GAP, 'top');
}

/** Builds the one or two sections that list every value of `input`. */
export function buildInputTables(input: CheckInput, context: ReportContext): Block[] {
  const { t } = context;
  const rack = { heading: t('fields.section.rack'), rows: listRackRows(input, t) };
  const device = { heading: t('fields.section.device'), rows: listDeviceRows(input, t) };
  const cables = { heading: t('report.cablesHeading'), rows: listCableRows(input, t) };
  if (cables.rows.length <= MAX_SINGLE_COLUMN_CABLE_COUNT) {
    return [buildTableSection([rack, device, cables], context)];
  }

  const rowCount = Math.ceil(cables.rows.length / CABLE_COLUMN_COUNT);
  const cableColumns = Array.from({ length: CABLE_COLUMN_COUNT }, (_, index) => ({
    heading: index === 0 ? cables.heading : '',
    rows: cables.rows.slice(index * rowCount, (index + 1) * rowCount),
  }));
  return [buildTableSection([rack, device], context), buildTableSection(cableColumns, context)];
}
