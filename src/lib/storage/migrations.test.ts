import initializeSqlJs from 'sql.js';

import { createSqlJsDriver } from '../../../dev/fakes/createSqlJsDriver';
import { createTestServices } from '../../../test/createTestServices';
import { readFixture } from '../../../test/fixtures/readFixture';
import { createRepository } from './createRepository';
import { migrateDatabase, NewerSchemaError } from './migrations';

test('rejects a database with a newer schema', async () => {
  const { database, driver } = await createTestServices();
  database.run('PRAGMA user_version = 99');

  await expect(migrateDatabase(driver)).rejects.toBeInstanceOf(NewerSchemaError);
});

describe('a version 1 database', () => {
  // database-v1.sql holds the records of backup-v1.json. Neither file may change.
  const expected = JSON.parse(readFixture('backup-v1.json'));
  let repository;

  beforeEach(async () => {
    const { Database } = await initializeSqlJs();
    const driver = createSqlJsDriver(new Database().run(readFixture('database-v1.sql')));
    await migrateDatabase(driver);
    repository = createRepository(driver);
  });

  test('keeps its devices', async () => {
    expect((await repository.listDevices()).records).toMatchObject(expected.devices);
  });

  test('keeps its saved checks', async () => {
    expect((await repository.listChecks()).records).toMatchObject(expected.checks);
  });

  test('keeps its draft', async () => {
    expect(await repository.getDraft()).toMatchObject({ rackDepthMm: '1,070', marginMm: 5 });
  });
});
