import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MenuHeader } from '../../components/list/MenuHeader';
import { RecordListView } from '../../components/list/RecordListView';
import { SearchField } from '../../components/list/SearchField';
import { Screen } from '../../components/Screen';
import { formatCheckCsv } from '../../lib/import-export/formatCheckCsv';
import type { TabPageProps } from '../../lib/navigation/routeParams';
import type { SavedCheck } from '../../lib/records/savedCheck';
import { useSavedChecks } from '../../lib/state/RecordsProvider';
import { useCheckerActions } from '../../lib/state/useCheckerActions';
import { useFileTask } from '../../lib/state/useFileTask';
import { useSearch } from '../../lib/state/useSearch';
import { spacing } from '../../lib/theme/tokens';
import { CheckModal, type CheckModalState } from './CheckModal';
import { SavedCheckRow } from './SavedCheckRow';

function getSearchText({ name, input }: SavedCheck): string {
  return `${name} ${input.deviceName ?? ''}`;
}

export function SavedPage({ navigation, route }: TabPageProps<'Saved'>): ReactNode {
  const { t } = useTranslation();
  const checks = useSavedChecks();
  const { loadSavedCheck } = useCheckerActions();
  const { query, setQuery, fieldKey, matches, similarRecords } = useSearch(
    checks.records,
    getSearchText,
    route.params?.lastSavedAt,
  );
  const csvTask = useFileTask('csv', t('common.shareFailed'));
  const [modal, setModal] = useState<CheckModalState | null>(null);

  const openMenu = (check: SavedCheck): void => setModal({ type: 'menu', check });
  const requestDeletion = (check: SavedCheck): void => setModal({ type: 'delete', check });

  function openInChecker(check: SavedCheck): void {
    loadSavedCheck(check);
    navigation.navigate('Checker');
  }

  const header = (
    <MenuHeader
      title={t('common.tab.Saved')}
      isBusy={csvTask.isRunning}
      errorMessage={csvTask.errorMessage}
      actions={[
        {
          icon: 'tray-arrow-up',
          label: t('common.exportCsv'),
          description: t('saved.exportDescription', { count: matches.length }),
          isDisabled: matches.length === 0,
          onPress: () => csvTask.shareTextFile('checks', () => formatCheckCsv(matches, t)),
        },
      ]}
    />
  );

  const emptyState = (
    <EmptyState icon="bookmark-outline" title={t('saved.empty.title')} body={t('saved.empty.body')}>
      <Button
        variant="secondary"
        icon="ruler-square"
        label={t('saved.empty.action')}
        onPress={() => navigation.navigate('Checker')}
      />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <View style={styles.search}>
        <SearchField
          key={fieldKey}
          label={t('saved.search')}
          query={query}
          onQueryChange={setQuery}
        />
      </View>
      <RecordListView
        list={checks}
        query={query}
        matches={matches}
        similarRecords={similarRecords}
        emptyState={emptyState}
        noMatchesBody={t('saved.noMatchesBody')}
        renderRow={check => (
          <SavedCheckRow
            check={check}
            onPress={openInChecker}
            onOpenMenu={openMenu}
            onDelete={requestDeletion}
          />
        )}
      />
      {modal && <CheckModal {...modal} onChange={setModal} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
