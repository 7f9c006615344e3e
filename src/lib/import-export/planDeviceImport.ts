import type { Device } from '../records/device';
import { createMetadata } from '../records/metadata';
import { formatDeviceCells, parseDeviceCells } from './deviceCells';
import { DEVICE_COLUMNS } from './deviceColumns';
import { RowError, type ImportError, type ImportRounding } from './importErrors';
import { matchRows, type MatchedRow } from './matchRows';
import { parseDeviceCsv } from './parseDeviceCsv';

interface PlannedRow {
  lineNumber: number;
  device: Device;
}

/** Each list is in file order. */
export interface DeviceImportPlan {
  newRows: PlannedRow[];
  updatedRows: PlannedRow[];
  unchangedCount: number;
  /** One for each rejected row. */
  errors: ImportError[];
  /** The lengths of new and updated rows that were rounded to 0.1 mm. */
  roundings: ImportRounding[];
  ignoredColumns: string[];
}

function compareLineNumbers(first: { lineNumber: number }, second: { lineNumber: number }): number {
  return first.lineNumber - second.lineNumber;
}

/** Compares what a CSV row can hold, which excludes timestamps and cable ids. */
function haveSameCells(first: Device, second: Device): boolean {
  const firstCells = formatDeviceCells(first);
  const secondCells = formatDeviceCells(second);
  return DEVICE_COLUMNS.every(column => firstCells[column] === secondCells[column]);
}

function addRowToPlan(plan: DeviceImportPlan, row: MatchedRow): void {
  const { lineNumber, existingDevice } = row;
  const { fields, roundings } = parseDeviceCells(row.cells, existingDevice);
  const { id, createdAt, updatedAt } = createMetadata(existingDevice);
  const device: Device = { id: row.newId ?? id, createdAt, updatedAt, ...fields };

  if (existingDevice && haveSameCells(existingDevice, device)) {
    plan.unchangedCount++;
    return;
  }
  const plannedRows = existingDevice ? plan.updatedRows : plan.newRows;
  plannedRows.push({ lineNumber, device });
  for (const rounding of roundings) plan.roundings.push({ lineNumber, ...rounding });
}

/** Computes what importing the CSV `text` would change, without writing. Throws FileError. */
export function planDeviceImport(text: string, existingDevices: Device[]): DeviceImportPlan {
  const table = parseDeviceCsv(text);
  const { matchedRows, errors } = matchRows(table.rows, existingDevices);
  const plan: DeviceImportPlan = {
    newRows: [],
    updatedRows: [],
    unchangedCount: 0,
    errors: [...table.errors, ...errors],
    roundings: [],
    ignoredColumns: table.ignoredColumns,
  };

  for (const row of matchedRows.sort(compareLineNumbers)) {
    try {
      addRowToPlan(plan, row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      plan.errors.push({ lineNumber: row.lineNumber, reason: error.reason });
    }
  }
  plan.errors.sort(compareLineNumbers);
  return plan;
}
