import { useMemo, type ReactNode } from 'react';

import type { Device } from '../records/device';
import { getCurrentTimestamp } from '../records/metadata';
import { attachResult, type SavedCheck, type StoredCheck } from '../records/savedCheck';
import { sortChecks, sortDevices } from '../records/sortRecords';
import type { RecordBatch, Repository } from '../storage/createRepository';
import { createRequiredContext } from './createRequiredContext';
import { useRecordList, type RecordListState } from './useRecordList';

/** Each action writes first and then updates the lists. A failed write rejects and changes nothing. */
interface RecordActions {
  saveDevice(device: Device): Promise<void>;
  deleteDevice(id: string): Promise<void>;
  saveCheck(check: StoredCheck): Promise<void>;
  renameCheck(check: SavedCheck, name: string): Promise<void>;
  deleteCheck(id: string): Promise<void>;
  importRecords(batch: RecordBatch): Promise<void>;
}

const [DevicesContext, useDevices] =
  createRequiredContext<RecordListState<Device>>('DevicesContext');
const [ChecksContext, useSavedChecks] =
  createRequiredContext<RecordListState<SavedCheck>>('ChecksContext');
const [ActionsContext, useRecordActions] = createRequiredContext<RecordActions>('ActionsContext');
export { useDevices, useRecordActions, useSavedChecks };

interface RecordsProviderProps {
  repository: Repository;
  children: ReactNode;
}

export function RecordsProvider({ repository, children }: RecordsProviderProps): ReactNode {
  const { list: devices, cache: deviceCache } = useRecordList(repository.listDevices, sortDevices);
  const { list: checks, cache: checkCache } = useRecordList(repository.listChecks, sortChecks);

  const actions = useMemo<RecordActions>(
    () => ({
      async saveDevice(device) {
        await repository.upsertDevice(device);
        await deviceCache.upsertRecords([device]);
      },
      async deleteDevice(id) {
        await repository.deleteDevice(id);
        await deviceCache.removeRecord(id);
      },
      async saveCheck(check) {
        await repository.saveCheck(check);
        await checkCache.upsertRecords([attachResult(check)]);
      },
      async renameCheck(check, name) {
        const updatedAt = getCurrentTimestamp();
        await repository.renameCheck(check.id, name, updatedAt);
        await checkCache.upsertRecords([{ ...check, name, updatedAt }]);
      },
      async deleteCheck(id) {
        await repository.deleteCheck(id);
        await checkCache.removeRecord(id);
      },
      async importRecords(batch) {
        await repository.importRecords(batch);
        await deviceCache.upsertRecords(batch.devices);
        await checkCache.upsertRecords(batch.checks.map(attachResult));
      },
    }),
    [repository, deviceCache, checkCache],
  );

  return (
    <ActionsContext value={actions}>
      <DevicesContext value={devices}>
        <ChecksContext value={checks}>{children}</ChecksContext>
      </DevicesContext>
    </ActionsContext>
  );
}
