import fc from 'fast-check';
import * as v from 'valibot';

import { checkInputArbitrary, deviceGeometryArbitrary } from '../../../test/arbitraries';
import { readFixture } from '../../../test/fixtures/readFixture';
import { MARGIN_PRESETS_MM } from '../fit/schemas';
import { deviceSchema, type Device } from '../records/device';
import { APPEARANCES, LANGUAGES } from '../records/settings';
import { sanitizeText } from '../records/text';
import { formatBackup, parseBackup } from './backup';
import { FileError } from './fileErrors';
import { formatDeviceCsv } from './formatDeviceCsv';
import { planDeviceImport } from './planDeviceImport';

const characterArbitrary = fc.constantFrom(...',;\t\n"\'=+-@|\\ \ufeff.019aZé棚ｱＲ🔥');
const textArbitrary = fc
  .string({ unit: characterArbitrary, maxLength: 12 })
  .map(sanitizeText)
  .filter(text => text !== '');
// The constant makes several devices share a vendor and model.
const nameArbitrary = fc.oneof(textArbitrary, fc.constant('Acme'));
const timestampArbitrary = fc
  .integer({ min: 0, max: Date.UTC(2100, 0) })
  .map(timeMs => new Date(timeMs).toISOString());
const metadataArbitraries = {
  id: fc.uuid(),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
};

const deviceArbitrary: fc.Arbitrary<Device> = fc
  .record({
    ...metadataArbitraries,
    vendor: nameArbitrary,
    model: nameArbitrary,
    notes: fc.option(textArbitrary, { nil: undefined }),
    geometry: deviceGeometryArbitrary,
  })
  .map(({ geometry, ...fields }) => ({ ...fields, ...geometry }));

const devicesArbitrary = fc.uniqueArray(deviceArbitrary, {
  minLength: 1,
  selector: ({ id }) => id,
});

const backupDataArbitrary = fc.record({
  devices: devicesArbitrary,
  checks: fc.uniqueArray(
    fc.record({ ...metadataArbitraries, name: textArbitrary, input: checkInputArbitrary }),
    { selector: ({ id }) => id },
  ),
  settings: fc.record({
    language: fc.constantFrom(...LANGUAGES),
    defaultMarginMm: fc.constantFrom(...MARGIN_PRESETS_MM),
    appearance: fc.constantFrom(...APPEARANCES),
  }),
});

/** A CSV file holds neither timestamps nor cable ids. */
function omitGeneratedFields({ createdAt, updatedAt, cables, ...fields }: Device) {
  return { ...fields, cables: cables.map(({ id, ...cable }) => cable) };
}

function listImportedDevices(text: string): Device[] {
  try {
    return planDeviceImport(text, []).newRows.map(row => row.device);
  } catch (error) {
    if (error instanceof FileError) return [];
    throw error;
  }
}

test('importing an exported CSV into an empty library returns the same devices', () => {
  fc.assert(
    fc.property(devicesArbitrary, devices => {
      const importedDevices = listImportedDevices(formatDeviceCsv(devices));

      expect(importedDevices.map(omitGeneratedFields)).toEqual(devices.map(omitGeneratedFields));
    }),
  );
});

test('importing an exported CSV into the same library changes nothing', () => {
  fc.assert(
    fc.property(devicesArbitrary, devices => {
      const plan = planDeviceImport(formatDeviceCsv(devices), devices);

      expect(plan.unchangedCount).toBe(devices.length);
    }),
  );
});

test('importing a CSV with one character replaced yields only valid devices', () => {
  const text = readFixture('devices-en.csv');

  fc.assert(
    fc.property(fc.nat(text.length - 1), characterArbitrary, (index, character) => {
      const devices = listImportedDevices(text.slice(0, index) + character + text.slice(index + 1));

      expect(v.parse(v.array(deviceSchema), devices)).toEqual(devices);
    }),
  );
});

test('parsing a backup returns the data that was backed up', () => {
  fc.assert(
    fc.property(backupDataArbitrary, data => {
      const { createdAt, ...restoredData } = parseBackup(formatBackup(data));

      expect(restoredData).toEqual(data);
    }),
  );
});
