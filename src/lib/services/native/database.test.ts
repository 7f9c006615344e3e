import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import * as fs from '../../../../test/reactNativeFsMock';
import { openDatabase } from './database';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/reactNativeFsMock'),
);
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { native: { close: jest.fn() } },
  open: jest.fn(),
}));

const connection = { executeAsync: jest.fn(), executeBatchAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  fs.resetFileSystem();
  globalThis.rackGaugeDatabaseConnection = undefined;
  jest.mocked(open).mockReturnValue(connection as unknown as NitroSQLiteConnection);
});

describe('openDatabase', () => {
  test('opens the database in a directory that is excluded from backups', async () => {
    await openDatabase();

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(open).toHaveBeenCalledWith({ name: 'rackgauge.sqlite', location: 'database' });
  });

  test('does not open the database when the backup exclusion fails', async () => {
    fs.mkdir.mockRejectedValue(new Error('ENOSPC'));

    await expect(openDatabase()).rejects.toThrow('ENOSPC');
    expect(open).not.toHaveBeenCalled();
  });

  test('opens one connection for concurrent calls', async () => {
    await Promise.all([openDatabase(), openDatabase()]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('reuses the global connection after Fast Refresh', async () => {
    globalThis.rackGaugeDatabaseConnection = connection as unknown as NitroSQLiteConnection;

    await openDatabase();

    expect(NitroSQLite.native.close).not.toHaveBeenCalled();
    expect(open).not.toHaveBeenCalled();
  });

  test('closes a stale native handle before opening', async () => {
    const calls: string[] = [];
    jest.mocked(NitroSQLite.native.close).mockImplementation(name => calls.push(`close ${name}`));
    jest.mocked(open).mockImplementation(({ name }) => {
      calls.push(`open ${name}`);
      return connection as unknown as NitroSQLiteConnection;
    });

    await openDatabase();

    expect(calls).toEqual(['close rackgauge.sqlite', 'open rackgauge.sqlite']);
  });

  test('opens the database when there is no stale handle to close', async () => {
    jest.mocked(NitroSQLite.native.close).mockImplementation(() => {
      throw new Error('Database is not open');
    });

    await openDatabase();

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('retries after a failed open', async () => {
    jest.mocked(open).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(openDatabase()).rejects.toThrow('unable to open database file');

    await openDatabase();

    expect(open).toHaveBeenCalledTimes(2);
  });
});

describe('queryRows', () => {
  beforeEach(() => {
    connection.executeAsync.mockResolvedValue({ rows: { _array: [{ id: 'a' }], length: 1 } });
  });

  test('returns the rows as an array', async () => {
    const driver = await openDatabase();

    expect(await driver.queryRows({ sql: 'SELECT id FROM devices' })).toEqual([{ id: 'a' }]);
  });

  test('binds the parameters', async () => {
    const driver = await openDatabase();

    await driver.queryRows({ sql: 'SELECT ?, ?', params: [50.5, null] });

    expect(connection.executeAsync).toHaveBeenCalledWith('SELECT ?, ?', [50.5, null]);
  });
});

describe('executeBatch', () => {
  test('sends all statements in one native batch', async () => {
    const driver = await openDatabase();

    await driver.executeBatch([
      { sql: 'DELETE FROM devices WHERE id = ?', params: ['a'] },
      { sql: 'PRAGMA user_version = 1' },
    ]);

    expect(connection.executeBatchAsync).toHaveBeenCalledWith([
      { query: 'DELETE FROM devices WHERE id = ?', params: ['a'] },
      { query: 'PRAGMA user_version = 1' },
    ]);
  });

  test('omits an empty parameter list', async () => {
    const driver = await openDatabase();

    await driver.executeBatch([{ sql: 'DELETE FROM devices', params: [] }]);

    expect(connection.executeBatchAsync).toHaveBeenCalledWith([{ query: 'DELETE FROM devices' }]);
  });

  test('rejects when the native batch fails', async () => {
    connection.executeBatchAsync.mockRejectedValue(new Error('disk is full'));
    const driver = await openDatabase();

    await expect(driver.executeBatch([{ sql: 'DELETE FROM devices' }])).rejects.toThrow(
      'disk is full',
    );
  });
});
