import { getDeviceNameKey, type Device } from '../records/device';
import type { ImportError } from './importErrors';
import type { DeviceRow } from './parseDeviceCsv';

/**
 * A new device keeps the id of its row only when it is a UUID. Keeping a sheet's own numbering
 * would let row "1" of an unrelated sheet overwrite that device later.
 */
const UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

export interface MatchedRow extends DeviceRow {
  /** The library device that the row updates. */
  existingDevice?: Device;
  /** The id that the row gives to a new device. */
  newId?: string;
}

/** Hermes has no Map.groupBy. */
function groupByKey<T>(items: T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first of several identical rows, and appends the others to `errors`. */
function removeDuplicateRows(rows: DeviceRow[], errors: ImportError[]): DeviceRow[] {
  const lineNumberByContent = new Map<string, number>();
  return rows.filter(({ lineNumber, cells }) => {
    const content = Object.values(cells).join('\0');
    const otherLineNumber = lineNumberByContent.get(content);
    if (otherLineNumber === undefined) lineNumberByContent.set(content, lineNumber);
    else errors.push({ lineNumber, reason: { code: 'duplicateRow', otherLineNumber } });
    return otherLineNumber === undefined;
  });
}

/** An id that repeats comes from a copied row, and identifies neither copy. */
function findUniqueIds(rows: DeviceRow[]): Set<string> {
  const uniqueIds = new Set<string>();
  for (const [id, idRows] of groupByKey(rows, row => row.cells.id ?? '')) {
    if (idRows.length === 1) uniqueIds.add(id);
  }
  return uniqueIds;
}

/**
 * Pairs each row with the device that has its id, else with the one device that has its vendor
 * and model. No device is paired with two rows. The results are in no particular order.
 */
export function matchRows(
  allRows: DeviceRow[],
  existingDevices: Device[],
): { matchedRows: MatchedRow[]; errors: ImportError[] } {
  const matchedRows: MatchedRow[] = [];
  const errors: ImportError[] = [];
  const rows = removeDuplicateRows(allRows, errors);
  const uniqueIds = findUniqueIds(rows);
  const deviceById = new Map(existingDevices.map(device => [device.id, device]));
  const unpairedDevicesByName = groupByKey(
    existingDevices.filter(device => !uniqueIds.has(device.id)),
    getDeviceNameKey,
  );

  for (const [nameKey, sameNameRows] of groupByKey(rows, row => getDeviceNameKey(row.cells))) {
    const sameNameDevices = unpairedDevicesByName.get(nameKey) ?? [];
    const deviceCount = sameNameDevices.length;

    for (const { lineNumber, cells } of sameNameRows) {
      const id = cells.id && uniqueIds.has(cells.id) ? cells.id : '';
      const otherLineNumber = sameNameRows.find(row => row.lineNumber !== lineNumber)?.lineNumber;

      if (deviceById.has(id)) {
        matchedRows.push({ lineNumber, cells, existingDevice: deviceById.get(id) });
      } else if (deviceCount === 0 && UUID_PATTERN.test(id)) {
        matchedRows.push({ lineNumber, cells, newId: id });
      } else if (otherLineNumber !== undefined) {
        errors.push({ lineNumber, reason: { code: 'repeatedName', otherLineNumber } });
      } else if (deviceCount > 1) {
        errors.push({ lineNumber, reason: { code: 'ambiguousName', deviceCount } });
      } else {
        matchedRows.push({ lineNumber, cells, existingDevice: sameNameDevices[0] });
      }
    }
  }
  return { matchedRows, errors };
}
