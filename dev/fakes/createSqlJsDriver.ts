import type { Database, Statement } from 'sql.js';

import type { SqlDriver, SqlRow, SqlStatement } from '../../src/lib/services/services';

/** Rejects the statements that react-native-nitro-sqlite rejects or silently truncates. */
function assertNativeCompatible({ sql, params = [] }: SqlStatement): void {
  if (sql.trim() === '') throw new Error('sql is blank');
  if (/;\s*\S/.test(sql)) throw new Error(`sql holds more than one statement: ${sql}`);
  if (params.some(param => param === undefined)) throw new Error(`params holds undefined: ${sql}`);
}

/** A SqlDriver on sql.js. `onCommit` is awaited after each successful batch. */
export function createSqlJsDriver(database: Database, onCommit?: () => Promise<void>): SqlDriver {
  function runStatements(statements: SqlStatement[]): void {
    const preparedBySql = new Map<string, Statement>();
    try {
      for (const statement of statements) {
        assertNativeCompatible(statement);
        const prepared = preparedBySql.get(statement.sql) ?? database.prepare(statement.sql);
        preparedBySql.set(statement.sql, prepared);
        prepared.run(statement.params);
      }
    } finally {
      preparedBySql.forEach(prepared => prepared.free());
    }
  }

  return {
    async queryRows(statement) {
      assertNativeCompatible(statement);
      const prepared = database.prepare(statement.sql, statement.params);
      const rows: SqlRow[] = [];
      while (prepared.step()) rows.push(prepared.getAsObject());
      prepared.free();
      return rows;
    },

    async executeBatch(statements) {
      if (statements.length === 0) throw new Error('statements is empty');
      database.run('BEGIN EXCLUSIVE');
      try {
        runStatements(statements);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await onCommit?.();
    },
  };
}
