import { normalizeText } from '../search/normalizeText';
import type { Device } from './device';
import type { SavedCheck } from './savedCheck';

// Devices are immutable, so a sort after one save computes one key. Intl.Collator would instead
// make a JNI call for each comparison on Android.
const sortKeyCache = new WeakMap<Device, string>();

function compareStrings(first: string, second: string): number {
  if (first < second) return -1;
  return first > second ? 1 : 0;
}

/** Prefixes each number with its digit count, so that string order is numeric order. */
function createNaturalSortKey(text: string): string {
  return normalizeText(text).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

function getSortKey(device: Device): string {
  let sortKey = sortKeyCache.get(device);
  if (sortKey === undefined) {
    const { vendor, model, createdAt, id } = device;
    // NUL sorts before every other character, and sanitizeText removes it from names.
    sortKey = [createNaturalSortKey(vendor), createNaturalSortKey(model), createdAt, id].join('\0');
    sortKeyCache.set(device, sortKey);
  }
  return sortKey;
}

/** Returns a copy sorted by vendor, then model, ignoring case, with numbers in numeric order. */
export function sortDevices(devices: Device[]): Device[] {
  return devices
    .map(device => ({ device, sortKey: getSortKey(device) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ device }) => device);
}

/** Returns a copy sorted by createdAt, newest first. */
export function sortChecks(checks: SavedCheck[]): SavedCheck[] {
  return [...checks].sort(
    (first, second) =>
      compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id),
  );
}
