import type { TFunction } from 'i18next';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export type FileErrorReason =
  | { code: 'empty' | 'tooLarge' }
  // Device CSV
  | { code: 'notUtf8' | 'noHeader' | 'noDataRows' }
  | { code: 'missingColumns' | 'duplicateColumns'; columns: string[] }
  | { code: 'unsupportedUnit'; text: string }
  | { code: 'misspelledColumn'; header: string; expectedHeader: string }
  | { code: 'truncatedCsv' | 'unbalancedQuote' | 'secondHeader'; lineNumber: number }
  // Backup
  | { code: 'notBackup' | 'truncatedBackup' | 'corruptBackup' | 'newerVersion' | 'backupTooLarge' }
  | { code: 'invalidDevice' | 'invalidCheck'; recordNumber: number };

/** Rejects a whole file. describeFileError returns the message for the user. */
export class FileError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason) {
    super(`File rejected: ${JSON.stringify(reason)}`);
    this.name = 'FileError';
    this.reason = reason;
  }
}

export function createFileTooLargeError(): FileError {
  return new FileError({ code: 'tooLarge' });
}

export function describeFileError({ reason }: FileError, t: TFunction): string {
  if ('columns' in reason) {
    const { code, columns } = reason;
    return t(`transfer.file.${code}`, { columns: columns.join(', '), count: columns.length });
  }
  return t(`transfer.file.${reason.code}`, { ...reason, limit: MAX_FILE_MEGABYTES });
}
