type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlStatement {
  /** Exactly one statement. */
  sql: string;
  params?: SqlValue[];
}

export interface SqlDriver {
  queryRows(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction, rolled back on failure. Rejects an empty list. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ExportFile {
  /** A sanitized name with its extension, from createFileName. */
  fileName: string;
  mimeType: 'image/png' | 'text/csv' | 'application/json';
  content: string;
  encoding: 'base64' | 'utf8';
}

export interface PickFileOptions {
  fileType: 'csv' | 'json';
  maxBytes: number;
}

export type PickFileResult =
  | { status: 'picked'; fileName: string; text: string }
  | { status: 'tooLarge' }
  | { status: 'canceled' };

/** Everything that the app needs from the platform. The entry point injects an implementation. */
export interface Services {
  /** Opens the database, or returns the open connection. */
  openDatabase(): Promise<SqlDriver>;
  preferenceStore: PreferenceStore;
  /** Opens the system share sheet. Resolves whether the user shares or cancels. */
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes the temporary files of earlier launches. Never rejects. */
  deleteOldExports(): Promise<void>;
  /** Requests photo library access if necessary. Rejects when the write fails. */
  saveToPhotos(file: ExportFile): Promise<'saved' | 'denied'>;
  /** Reads a user-selected file as UTF-8. A file above maxBytes is not read. */
  pickTextFile(options: PickFileOptions): Promise<PickFileResult>;
  playHapticTick(): void;
  /** Reads a file of assets/fonts, such as "IBMPlexSansJP-Regular.ttf". */
  readFontBase64(fileName: string): Promise<string>;
  /** Returns a BCP 47 tag, such as "ja-JP". */
  getSystemLocale(): string;
}
