import type { Device } from '../records/device';
import { formatCsv } from './csv';
import { formatDeviceCells } from './deviceCells';
import { COLUMN_HEADERS, DEVICE_COLUMNS } from './deviceColumns';

/** Formats the library, the same in each language. With no devices, the header is a template. */
export function formatDeviceCsv(devices: Device[]): string {
  const rows = [COLUMN_HEADERS, ...devices.map(formatDeviceCells)];
  return formatCsv(rows.map(cells => DEVICE_COLUMNS.map(column => cells[column])));
}
