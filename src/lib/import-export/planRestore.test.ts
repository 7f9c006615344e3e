import { buildDevice, buildSavedCheck } from '../../../test/builders';
import type { Backup } from './backup';
import { planRestore } from './planRestore';

const DEVICE = buildDevice({ updatedAt: '2027-02-01T00:00:00.000Z' });
const CHECK = buildSavedCheck();
const BACKUP: Backup = {
  createdAt: '2027-02-02T00:00:00.000Z',
  devices: [DEVICE],
  checks: [CHECK],
  settings: { language: 'ja', defaultMarginMm: 20, appearance: 'dark' },
};

test('adds the records whose ids the phone lacks', () => {
  expect(planRestore(BACKUP, { devices: [buildDevice({ id: 'device-2' })], checks: [] })).toEqual({
    devices: { added: [DEVICE], updated: [], keptCount: 0 },
    checks: { added: [CHECK], updated: [], keptCount: 0 },
    settings: { language: 'ja', defaultMarginMm: 20, appearance: 'dark' },
    createdAt: '2027-02-02T00:00:00.000Z',
  });
});

test('updates a record that is newer in the backup', () => {
  const devices = [buildDevice({ updatedAt: '2027-01-31T23:59:59.999Z' })];

  expect(planRestore(BACKUP, { devices, checks: [] }).devices).toEqual({
    added: [],
    updated: [DEVICE],
    keptCount: 0,
  });
});

test('keeps a record that is newer on the phone', () => {
  const devices = [buildDevice({ updatedAt: '2027-02-01T00:00:00.001Z' })];

  expect(planRestore(BACKUP, { devices, checks: [] }).devices).toEqual({
    added: [],
    updated: [],
    keptCount: 1,
  });
});

test('changes no record on a second restore', () => {
  expect(planRestore(BACKUP, BACKUP)).toMatchObject({
    devices: { added: [], updated: [], keptCount: 1 },
    checks: { added: [], updated: [], keptCount: 1 },
  });
});
