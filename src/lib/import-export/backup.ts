import * as v from 'valibot';

import { deviceSchema, type Device } from '../records/device';
import { getCurrentTimestamp, metadataSchema, type RecordMetadata } from '../records/metadata';
import { storedCheckSchema, type StoredCheck } from '../records/savedCheck';
import { settingsSchema, type Settings } from '../records/settings';
import { parseJson } from '../storage/parseJson';
import { FileError } from './fileErrors';
import { exceedsMaxFileBytes, getFileContent, REPLACEMENT_CHARACTER } from './fileText';

const FORMAT_NAME = 'rackgauge-backup';

/** Increment when a record gains a field: an older app would otherwise drop it on restore. */
const FORMAT_VERSION = 1;

/** The fields that every format version has. */
const envelopeSchema = v.object({ format: v.literal(FORMAT_NAME), version: v.number() });

const contentSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  createdAt: metadataSchema.entries.createdAt,
  settings: settingsSchema,
  devices: v.array(v.unknown()),
  checks: v.array(v.unknown()),
});

export interface BackupData {
  devices: Device[];
  checks: StoredCheck[];
  settings: Settings;
}

export interface Backup extends BackupData {
  createdAt: string;
}

function validateRecords<T extends RecordMetadata>(
  records: unknown[],
  schema: v.GenericSchema<unknown, T>,
  code: 'invalidDevice' | 'invalidCheck',
): T[] {
  const ids = new Set<string>();
  return records.map((record, index) => {
    const result = v.safeParse(schema, record);
    if (!result.success || ids.has(result.output.id)) {
      throw new FileError({ code, recordNumber: index + 1 });
    }
    ids.add(result.output.id);
    return result.output;
  });
}

/** The schemas omit unknown keys from their output, such as the result of a SavedCheck. */
function validateContent(content: unknown): Backup {
  const result = v.safeParse(contentSchema, content);
  if (!result.success) throw new FileError({ code: 'corruptBackup' });
  const { createdAt, settings, devices, checks } = result.output;
  return {
    createdAt,
    settings,
    devices: validateRecords(devices, deviceSchema, 'invalidDevice'),
    checks: validateRecords(checks, storedCheckSchema, 'invalidCheck'),
  };
}

/** Returns the text of a backup file. Throws FileError when parseBackup would reject that text. */
export function formatBackup(data: BackupData): string {
  const envelope = { format: FORMAT_NAME, version: FORMAT_VERSION };
  const backup = validateContent({ ...data, ...envelope, createdAt: getCurrentTimestamp() });
  // A name can hold U+FFFD. Escaping it leaves the literal character as a sign of invalid bytes.
  const text = JSON.stringify({ ...envelope, ...backup }).replaceAll(
    REPLACEMENT_CHARACTER,
    '\\ufffd',
  );
  if (exceedsMaxFileBytes(text)) throw new FileError({ code: 'backupTooLarge' });
  return text;
}

/** Validates the whole file. Throws FileError. */
export function parseBackup(text: string): Backup {
  const json = getFileContent(text);
  const content = parseJson(json);

  if (content === undefined && /^\s*\{/.test(json) && json.includes(`"${FORMAT_NAME}"`)) {
    throw new FileError({ code: 'truncatedBackup' });
  }
  if (!v.is(envelopeSchema, content)) throw new FileError({ code: 'notBackup' });
  if (content.version > FORMAT_VERSION) throw new FileError({ code: 'newerVersion' });
  if (json.includes(REPLACEMENT_CHARACTER)) throw new FileError({ code: 'corruptBackup' });
  return validateContent(content);
}
