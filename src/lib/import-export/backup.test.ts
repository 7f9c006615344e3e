import { buildDevice, buildSavedCheck } from '../../../test/builders';
import { readFixture } from '../../../test/fixtures/readFixture';
import { getDefaultSettings } from '../records/settings';
import { formatBackup, parseBackup, type BackupData } from './backup';
import { FileError, MAX_FILE_BYTES, type FileErrorReason } from './fileErrors';

// Users keep files in this format, so the fixture must never change.
const VERSION_1_TEXT = readFixture('backup-v1.json');
const EMPTY_DATA: BackupData = { devices: [], checks: [], settings: getDefaultSettings('en') };

function editBackup(overrides: object): string {
  return JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), ...overrides });
}

describe('parseBackup', () => {
  test('reads every value of a version 1 file', () => {
    const { format, version, ...expected } = JSON.parse(VERSION_1_TEXT);

    expect(parseBackup(VERSION_1_TEXT)).toEqual(expected);
  });

  test('ignores a byte order mark', () => {
    expect(parseBackup(`\ufeff${VERSION_1_TEXT}`).createdAt).toBe('2027-01-09T06:00:00.000Z');
  });

  test.each<[string, string, FileErrorReason]>([
    ['an empty file', '', { code: 'empty' }],
    ['a truncated file', VERSION_1_TEXT.slice(0, 400), { code: 'truncatedBackup' }],
    ['a CSV file', readFixture('devices-en.csv'), { code: 'notBackup' }],
    ['a binary file', '\ufffdPNG\r\n', { code: 'notBackup' }],
    ['the JSON of another app', '{"version":2,"devices":[]}', { code: 'notBackup' }],
    ['JSON that is not an object', 'null', { code: 'notBackup' }],
    ['a newer version', '{"format":"rackgauge-backup","version":2}', { code: 'newerVersion' }],
    ['undecodable bytes', VERSION_1_TEXT.replace('ベ', '\ufffd'), { code: 'corruptBackup' }],
    ['a missing list', editBackup({ checks: undefined }), { code: 'corruptBackup' }],
    ['invalid settings', editBackup({ settings: { language: 'fr' } }), { code: 'corruptBackup' }],
    [
      'an invalid device',
      editBackup({ devices: [buildDevice(), buildDevice({ id: 'device-2', depthMm: -1 })] }),
      { code: 'invalidDevice', recordNumber: 2 },
    ],
    [
      'a repeated id',
      editBackup({ devices: [buildDevice(), buildDevice()] }),
      { code: 'invalidDevice', recordNumber: 2 },
    ],
    [
      'an invalid check',
      editBackup({ checks: [buildSavedCheck({ name: '' })] }),
      { code: 'invalidCheck', recordNumber: 1 },
    ],
  ])('rejects %s', (_description, text, expectedReason) => {
    expect(() => parseBackup(text)).toThrow(new FileError(expectedReason));
  });

  test('rejects a file above the size limit', () => {
    expect(() => parseBackup(VERSION_1_TEXT.padEnd(MAX_FILE_BYTES + 1))).toThrow(
      new FileError({ code: 'tooLarge' }),
    );
  });
});

describe('formatBackup', () => {
  test('starts with the format name and version', () => {
    expect(formatBackup(EMPTY_DATA)).toMatch(/^\{"format":"rackgauge-backup","version":1,/);
  });

  test('omits the result of a saved check', () => {
    const text = formatBackup({ ...EMPTY_DATA, checks: [buildSavedCheck()] });

    expect(Object.keys(JSON.parse(text).checks[0])).toEqual([
      'id',
      'createdAt',
      'updatedAt',
      'name',
      'input',
    ]);
  });

  test('writes a name that holds U+FFFD so that it can be restored', () => {
    const text = formatBackup({ ...EMPTY_DATA, devices: [buildDevice({ model: 'SX\ufffd' })] });

    expect(parseBackup(text).devices[0]?.model).toBe('SX\ufffd');
  });

  test('rejects a record that could not be restored', () => {
    const devices = [buildDevice({ depthMm: NaN })];

    expect(() => formatBackup({ ...EMPTY_DATA, devices })).toThrow(
      new FileError({ code: 'invalidDevice', recordNumber: 1 }),
    );
  });

  test('rejects data above the size limit in UTF-8 bytes', () => {
    const notes = '棚'.repeat(2000);
    const devices = Array.from({ length: 3400 }, (_, index) =>
      buildDevice({ id: `${index}`, notes }),
    );

    expect(() => formatBackup({ ...EMPTY_DATA, devices })).toThrow(
      new FileError({ code: 'backupTooLarge' }),
    );
  });
});
