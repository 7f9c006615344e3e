import type { SqlDriver } from '../services/services';

/**
 * MIGRATIONS[n] upgrades schema version n to n + 1. Append only: a released migration never
 * changes. Each string is one statement, because the native driver ignores any further statement.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE devices (
      id TEXT PRIMARY KEY,
      vendor TEXT NOT NULL,
      model TEXT NOT NULL,
      depth_mm REAL NOT NULL,
      front_protrusion_mm REAL NOT NULL,
      rear_protrusion_mm REAL NOT NULL,
      cables_json TEXT NOT NULL,
      mounting_json TEXT NOT NULL,
      is_reversed INTEGER NOT NULL CHECK (is_reversed IN (0, 1)),
      notes TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE saved_checks (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      input_json TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  ],
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Database user_version ${schemaVersion} exceeds supported version ${MIGRATIONS.length}`);
  }
}

export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.queryRows({ sql: 'PRAGMA user_version' });
  const schemaVersion = Number(row?.user_version);
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    // PRAGMA accepts no bound parameter.
    const versionStatement = `PRAGMA user_version = ${index + 1}`;
    await driver.executeBatch([...statements, versionStatement].map(sql => ({ sql })));
  }
}
