import {
  NitroSQLite,
  open,
  type BatchQueryCommand,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';

import type { SqlDriver, SqlStatement } from '../services';
import { createBackupExcludedDirectory } from './fileSystem';

const DATABASE_NAME = 'rackgauge.sqlite';
const DATABASE_DIRECTORY = 'database';

declare global {
  // A second open() of DATABASE_NAME throws, and Fast Refresh resets module variables.
  var rackGaugeDatabaseConnection: NitroSQLiteConnection | undefined;
}

/** A JavaScript reload discards the connection object but leaves the native handle open. */
function closeStaleHandle(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // close() throws when no handle is open, which is the case on every cold start.
  }
}

function getConnection(): NitroSQLiteConnection {
  if (globalThis.rackGaugeDatabaseConnection === undefined) {
    closeStaleHandle();
    globalThis.rackGaugeDatabaseConnection = open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
    });
  }
  return globalThis.rackGaugeDatabaseConnection;
}

function toBatchCommand({ sql, params = [] }: SqlStatement): BatchQueryCommand {
  // nitro-sqlite reads `params: []` as zero parameter sets and silently skips the statement.
  return params.length === 0 ? { query: sql } : { query: sql, params };
}

export async function openDatabase(): Promise<SqlDriver> {
  await createBackupExcludedDirectory(DATABASE_DIRECTORY);
  const connection = getConnection();

  // Async methods only: the synchronous ones throw while any other operation is queued.
  return {
    async queryRows({ sql, params }) {
      const result = await connection.executeAsync(sql, params);
      return result.rows._array;
    },
    async executeBatch(statements) {
      await connection.executeBatchAsync(statements.map(toBatchCommand));
    },
  };
}
