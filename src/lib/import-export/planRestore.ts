import type { Device } from '../records/device';
import type { RecordMetadata } from '../records/metadata';
import type { StoredCheck } from '../records/savedCheck';
import type { Settings } from '../records/settings';
import type { Backup } from './backup';

export interface MergePlan<T> {
  added: T[];
  updated: T[];
  /** Records of the backup that the phone already has, with the same or a later updatedAt. */
  keptCount: number;
}

export interface RestorePlan {
  devices: MergePlan<Device>;
  checks: MergePlan<StoredCheck>;
  settings: Settings;
  /** When the backup was written. */
  createdAt: string;
}

function planMerge<T extends RecordMetadata>(
  backupRecords: T[],
  existingRecords: T[],
): MergePlan<T> {
  const updatedAtById = new Map(existingRecords.map(record => [record.id, record.updatedAt]));
  const plan: MergePlan<T> = { added: [], updated: [], keptCount: 0 };

  for (const record of backupRecords) {
    const existingUpdatedAt = updatedAtById.get(record.id);
    if (existingUpdatedAt === undefined) plan.added.push(record);
    else if (record.updatedAt > existingUpdatedAt) plan.updated.push(record);
    else plan.keptCount++;
  }
  return plan;
}

/** Merges by id, where the later updatedAt wins. A restore never deletes a record. */
export function planRestore(
  backup: Backup,
  existing: { devices: Device[]; checks: StoredCheck[] },
): RestorePlan {
  return {
    devices: planMerge(backup.devices, existing.devices),
    checks: planMerge(backup.checks, existing.checks),
    settings: backup.settings,
    createdAt: backup.createdAt,
  };
}
