import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { RecordList } from '../storage/createRepository';

export interface RecordListState<T> extends RecordList<T> {
  status: 'loading' | 'ready' | 'failed';
  reload(): void;
}

interface RecordListCache<T> {
  upsertRecords(records: T[]): Promise<void>;
  removeRecord(id: string): Promise<void>;
}

/**
 * Holds one table in memory. Call the `cache` methods after the matching write has succeeded.
 * Both parameters must keep their identity between renders.
 */
export function useRecordList<T extends { id: string }>(
  listRecords: () => Promise<RecordList<T>>,
  sortRecords: (records: T[]) => T[],
): { list: RecordListState<T>; cache: RecordListCache<T> } {
  const [state, setState] = useState<Omit<RecordListState<T>, 'reload'>>({
    status: 'loading',
    records: [],
    unreadableCount: 0,
  });
  const pendingLoad = useRef(Promise.resolve());

  const reload = useCallback(() => {
    setState(current => ({ ...current, status: 'loading' }));
    pendingLoad.current = listRecords().then(
      ({ records, unreadableCount }) =>
        setState({ status: 'ready', records: sortRecords(records), unreadableCount }),
      () => setState({ status: 'failed', records: [], unreadableCount: 0 }),
    );
  }, [listRecords, sortRecords]);

  useEffect(reload, [reload]);

  const cache = useMemo<RecordListCache<T>>(() => {
    async function updateRecords(update: (records: T[]) => T[]): Promise<void> {
      // A load that started before the write would otherwise overwrite this update.
      await pendingLoad.current;
      setState(current => ({ ...current, records: update(current.records) }));
    }

    return {
      upsertRecords(upserted) {
        const ids = new Set(upserted.map(record => record.id));
        return updateRecords(records =>
          sortRecords([...upserted, ...records.filter(record => !ids.has(record.id))]),
        );
      },
      removeRecord: id => updateRecords(records => records.filter(record => record.id !== id)),
    };
  }, [sortRecords]);

  const list = useMemo(() => ({ ...state, reload }), [state, reload]);
  return { list, cache };
}
