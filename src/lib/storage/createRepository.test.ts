import fc from 'fast-check';

import { checkInputArbitrary, deviceGeometryArbitrary } from '../../../test/arbitraries';
import { buildDevice, buildSavedCheck } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { createEmptyCheckerValues } from '../forms/createFormValues';

let repository;
let database;
let services;

beforeEach(async () => {
  ({ repository, database, services } = await createTestServices());
});

test('reads back any device that it wrote', async () => {
  await fc.assert(
    fc.asyncProperty(deviceGeometryArbitrary.map(buildDevice), async device => {
      await repository.upsertDevice(device);

      expect((await repository.listDevices()).records).toEqual([device]);
    }),
  );
});

test('reads back any check that it wrote', async () => {
  await fc.assert(
    fc.asyncProperty(checkInputArbitrary, async input => {
      const check = buildSavedCheck({ input });
      await repository.saveCheck(check);

      expect((await repository.listChecks()).records).toEqual([check]);
    }),
  );
});

test('stores SQL syntax in a name as text', async () => {
  await repository.upsertDevice(buildDevice({ model: "'); DROP TABLE devices; --" }));

  expect((await repository.listDevices()).records[0].model).toBe("'); DROP TABLE devices; --");
});

test.each([250, 501])('lists all %d rows across pages', async rowCount => {
  const devices = Array.from({ length: rowCount }, (_, index) =>
    buildDevice({ id: `device-${index}` }),
  );
  await repository.importRecords({ devices, checks: [] });

  expect((await repository.listDevices()).records).toEqual(devices);
});

test.each([`cables_json = '{'`, 'depth_mm = -1', `mounting_json = '{"type":"shelf"}'`])(
  'counts a row with %s as unreadable',
  async assignment => {
    await repository.importRecords({
      devices: [buildDevice({ id: 'invalid' }), buildDevice({ id: 'valid' })],
      checks: [],
    });
    database.run(`UPDATE devices SET ${assignment} WHERE id = 'invalid'`);

    expect(await repository.listDevices()).toMatchObject({
      records: [{ id: 'valid' }],
      unreadableCount: 1,
    });
  },
);

test('keeps createdAt when a check is renamed', async () => {
  const check = buildSavedCheck();
  await repository.saveCheck(check);

  await repository.renameCheck(check.id, 'Row C', '2027-02-01T00:00:00.000Z');

  expect((await repository.listChecks()).records).toEqual([
    { ...check, name: 'Row C', updatedAt: '2027-02-01T00:00:00.000Z' },
  ]);
});

test('rolls back the devices of an import whose checks fail', async () => {
  database.run(
    "CREATE TRIGGER reject_check BEFORE INSERT ON saved_checks BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(
    repository.importRecords({ devices: [buildDevice()], checks: [buildSavedCheck()] }),
  ).rejects.toThrow('disk full');

  expect((await repository.listDevices()).records).toEqual([]);
});

test('accepts an empty import', async () => {
  await expect(repository.importRecords({ devices: [], checks: [] })).resolves.toBeUndefined();
});

test('keeps invalid text in the draft', async () => {
  await repository.setDraft({ ...createEmptyCheckerValues(10), rackDepthMm: '１０ cm' });

  expect((await repository.getDraft()).rackDepthMm).toBe('１０ cm');
});

test('returns no draft when the stored one is malformed', async () => {
  database.run(`INSERT INTO settings VALUES ('checkerDraft', '{"cables":1}')`);

  expect(await repository.getDraft()).toBeNull();
});

test('returns no settings when the stored ones are malformed', async () => {
  await services.preferenceStore.setItem('settings', '{');

  expect(await repository.getSettings()).toBeNull();
});
