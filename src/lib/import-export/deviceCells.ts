import { LENGTH_LIMITS } from '../fit/schemas';
import { formatLength } from '../length/formatLength';
import type { LengthRange } from '../length/lengthRange';
import type { Device, DeviceFields } from '../records/device';
import { TEXT_LIMITS } from '../records/text';
import { formatCablesCell, parseCablesCell } from './cablesCell';
import { normalizeLineBreaks } from './csv';
import type { DeviceCells, FieldColumn } from './deviceColumns';
import { RowError, type Rounding } from './importErrors';
import { createKeywordParser, listTranslations } from './keywords';
import { formatMountingCells, parseMountingCells } from './mountingCells';
import { getField, hasValue, parseLengthField, parseTextField } from './parseFields';

type OptionalFields = Pick<DeviceFields, 'mounting' | 'isReversed' | 'cables' | 'notes'>;

const NEW_DEVICE_DEFAULTS: OptionalFields = {
  mounting: { type: 'bothRails' },
  isReversed: false,
  cables: [],
};

// "x" and "×" are in neither list: they mean yes in English forms and no in Japanese ones.
const YES_SPELLINGS = ['yes', 'y', 'true', '1', 'はい', 'あり', '○', '〇'];
const NO_SPELLINGS = ['no', 'n', 'false', '0', 'いいえ'];

const parseReversedKeyword = createKeywordParser([true, false], isReversed =>
  isReversed
    ? [...YES_SPELLINGS, ...listTranslations(({ fit }) => fit.mounting.reversed)]
    : NO_SPELLINGS,
);

function parseReversedCell(cell: string): boolean {
  const isReversed = hasValue(cell) ? parseReversedKeyword(cell) : false;
  if (isReversed === undefined) {
    throw new RowError({ code: 'unknownBoolean', field: { name: 'isReversed', value: cell } });
  }
  return isReversed;
}

function parseNotesCell(cell: string): string | undefined {
  if (cell === '') return undefined;
  return parseTextField({ name: 'notes', value: cell }, TEXT_LIMITS.notes);
}

/**
 * Parses one row. A column that `cells` lacks keeps its value in `current`, and a blank optional
 * cell gives the default. Throws RowError at the first invalid cell.
 */
export function parseDeviceCells(
  cells: DeviceCells,
  current: OptionalFields = NEW_DEVICE_DEFAULTS,
): { fields: DeviceFields; roundings: Rounding[] } {
  const roundings: Rounding[] = [];
  const parseLengthCell = (column: FieldColumn, range: LengthRange): number =>
    parseLengthField(getField(cells, column), range, roundings);
  const isReversed =
    cells.isReversed === undefined ? current.isReversed : parseReversedCell(cells.isReversed);

  const fields: DeviceFields = {
    vendor: parseTextField(getField(cells, 'vendor'), TEXT_LIMITS.vendor),
    model: parseTextField(getField(cells, 'model'), TEXT_LIMITS.model),
    depthMm: parseLengthCell('deviceDepthMm', LENGTH_LIMITS.deviceDepth),
    frontProtrusionMm: parseLengthCell('frontProtrusionMm', LENGTH_LIMITS.protrusion),
    rearProtrusionMm: parseLengthCell('rearProtrusionMm', LENGTH_LIMITS.protrusion),
    mounting: parseMountingCells(cells, current.mounting, isReversed, roundings),
    isReversed,
    cables:
      cells.cables === undefined
        ? current.cables
        : parseCablesCell(cells.cables, isReversed, roundings),
    notes: cells.notes === undefined ? current.notes : parseNotesCell(cells.notes),
  };
  return { fields, roundings };
}

export function formatDeviceCells(device: Device): DeviceCells {
  return {
    vendor: device.vendor,
    model: device.model,
    deviceDepthMm: formatLength(device.depthMm),
    frontProtrusionMm: formatLength(device.frontProtrusionMm),
    rearProtrusionMm: formatLength(device.rearProtrusionMm),
    isReversed: device.isReversed ? 'yes' : 'no',
    cables: formatCablesCell(device.cables, device.isReversed),
    notes: normalizeLineBreaks(device.notes ?? ''),
    id: device.id,
    ...formatMountingCells(device.mounting),
  };
}
