import { get, set } from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDriver } from '../../src/lib/services/services';
import { createSqlJsDriver } from './createSqlJsDriver';

const DATABASE_KEY = 'rackgauge.sqlite';

/** Opens a sql.js database whose file is written to IndexedDB after each commit. */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  const { Database } = await initializeSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  return createSqlJsDriver(database, () => set(DATABASE_KEY, database.export()));
}
