import * as v from 'valibot';

import { checkerFormSchema, type CheckerFormValues } from '../forms/formValues';
import type { Device } from '../records/device';
import type { SavedCheck, StoredCheck } from '../records/savedCheck';
import type { Settings } from '../records/settings';
import type { PreferenceStore, SqlDriver, SqlRow, SqlStatement } from '../services/services';
import { parseJson } from './parseJson';
import { readSettings, writeSettings } from './preferences';
import { createCheckUpsert, createDeviceUpsert, parseCheckRow, parseDeviceRow } from './rows';

const DRAFT_KEY = 'checkerDraft';

/** Rows are read in pages so that validating a large table does not block touch events. */
const PAGE_ROW_COUNT = 250;

export interface RecordList<T> {
  records: T[];
  /** Rows that failed validation. They stay in the database. */
  unreadableCount: number;
}

export interface RecordBatch {
  devices: Device[];
  checks: StoredCheck[];
}

export interface Repository {
  listDevices(): Promise<RecordList<Device>>;
  upsertDevice(device: Device): Promise<void>;
  deleteDevice(id: string): Promise<void>;
  listChecks(): Promise<RecordList<SavedCheck>>;
  saveCheck(check: StoredCheck): Promise<void>;
  renameCheck(id: string, name: string, updatedAt: string): Promise<void>;
  deleteCheck(id: string): Promise<void>;
  getSettings(): Promise<Settings | null>;
  setSettings(settings: Settings): Promise<void>;
  getDraft(): Promise<CheckerFormValues | null>;
  setDraft(draft: CheckerFormValues): Promise<void>;
  /** Upserts every record of `batch` in one transaction. */
  importRecords(batch: RecordBatch): Promise<void>;
}

/** `driver` must be connected to a database that migrateDatabase has upgraded. */
export function createRepository(driver: SqlDriver, preferenceStore: PreferenceStore): Repository {
  function executeStatement(statement: SqlStatement): Promise<void> {
    return driver.executeBatch([statement]);
  }

  async function listRecords<T>(
    table: 'devices' | 'saved_checks',
    parseRow: (row: SqlRow) => T | null,
  ): Promise<RecordList<T>> {
    const list: RecordList<T> = { records: [], unreadableCount: 0 };
    let lastRowId = 0;
    let rows: SqlRow[];
    do {
      rows = await driver.queryRows({
        sql: `SELECT rowid AS row_id, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        params: [lastRowId, PAGE_ROW_COUNT],
      });
      for (const row of rows) {
        const record = parseRow(row);
        if (record) list.records.push(record);
        else list.unreadableCount++;
        lastRowId = Number(row.row_id);
      }
    } while (rows.length === PAGE_ROW_COUNT);
    return list;
  }

  return {
    listDevices: () => listRecords('devices', parseDeviceRow),
    upsertDevice: device => executeStatement(createDeviceUpsert(device)),
    deleteDevice: id => executeStatement({ sql: 'DELETE FROM devices WHERE id = ?', params: [id] }),

    listChecks: () => listRecords('saved_checks', parseCheckRow),
    saveCheck: check => executeStatement(createCheckUpsert(check)),
    renameCheck: (id, name, updatedAt) =>
      executeStatement({
        sql: 'UPDATE saved_checks SET name = ?, updated_at = ? WHERE id = ?',
        params: [name, updatedAt, id],
      }),
    deleteCheck: id =>
      executeStatement({ sql: 'DELETE FROM saved_checks WHERE id = ?', params: [id] }),

    getSettings: () => readSettings(preferenceStore),
    setSettings: settings => writeSettings(preferenceStore, settings),

    async getDraft() {
      const [row] = await driver.queryRows({
        sql: 'SELECT value FROM settings WHERE key = ?',
        params: [DRAFT_KEY],
      });
      const result = v.safeParse(checkerFormSchema, parseJson(row?.value));
      return result.success ? result.output : null;
    },
    setDraft: draft =>
      executeStatement({
        sql: 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
        params: [DRAFT_KEY, JSON.stringify(draft)],
      }),

    async importRecords({ devices, checks }) {
      const statements = [...devices.map(createDeviceUpsert), ...checks.map(createCheckUpsert)];
      if (statements.length > 0) await driver.executeBatch(statements);
    },
  };
}
