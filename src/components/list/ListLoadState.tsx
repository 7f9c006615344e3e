import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordListState } from '../../lib/state/useRecordList';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';

/** Stands for a list that is still loading or has failed to load. */
export function ListLoadState({ list }: { list: RecordListState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (list.status !== 'failed') return <LoadingState label={t('common.loading')} />;
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.listFailed.title')}
      body={t('common.listFailed.body')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={list.reload} />
    </EmptyState>
  );
}
