import initializeSqlJs from 'sql.js';

import { createSqlJsDriver } from '../dev/fakes/createSqlJsDriver';
import type { Services } from '../src/lib/services/services';
import { createRepository } from '../src/lib/storage/createRepository';
import { migrateDatabase } from '../src/lib/storage/migrations';
import { readFontBase64 } from './fonts';

/** Returns services on a new in-memory database, with direct access to that database. */
export async function createTestServices() {
  const { Database } = await initializeSqlJs();
  const database = new Database();
  const driver = createSqlJsDriver(database);
  await migrateDatabase(driver);
  const preferences = new Map<string, string>();

  const services = {
    openDatabase: jest.fn().mockResolvedValue(driver),
    preferenceStore: {
      getItem: jest.fn(async key => preferences.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void preferences.set(key, value)),
    },
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteOldExports: jest.fn().mockResolvedValue(undefined),
    saveToPhotos: jest.fn().mockResolvedValue('saved'),
    pickTextFile: jest.fn().mockResolvedValue({ status: 'canceled' }),
    playHapticTick: jest.fn(),
    readFontBase64: jest.fn(readFontBase64),
    getSystemLocale: jest.fn(() => 'en-US'),
  } satisfies Services;

  return {
    services,
    database,
    driver,
    repository: createRepository(driver, services.preferenceStore),
    /** While set, SQLite rejects every write. */
    setReadOnly: (isReadOnly: boolean) => database.run(`PRAGMA query_only = ${isReadOnly}`),
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestServices>>;
