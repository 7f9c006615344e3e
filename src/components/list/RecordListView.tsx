import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordListState } from '../../lib/state/useRecordList';
import { spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { EmptyState } from '../EmptyState';
import { SearchQueryContext } from './HighlightedText';
import { ListCell } from './ListCell';
import { ListLoadState } from './ListLoadState';

/** Lets the last row scroll clear of a floating button. */
const LIST_BOTTOM_PADDING = 96;
/** About three rows. A search keystroke can replace every rendered row, including these. */
const DRAW_DISTANCE = 180;

interface RecordListViewProps<T> {
  list: RecordListState<T>;
  query: string;
  matches: T[];
  similarRecords: T[];
  renderRow(record: T): ReactNode;
  /** Shown when `list` has no records. */
  emptyState: ReactNode;
  /** Explains what to try when nothing matches. */
  noMatchesBody: string;
}

/** A searchable list with its loading, failed, empty and no-match states. */
export function RecordListView<T extends { id: string }>({
  list,
  query,
  matches,
  similarRecords,
  renderRow,
  emptyState,
  noMatchesBody,
}: RecordListViewProps<T>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<T>>(null);
  const rows = matches.length > 0 ? matches : similarRecords;

  const firstRowId = rows[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstRowId]);

  function renderContent(): ReactNode {
    if (list.status !== 'ready') return <ListLoadState list={list} />;
    if (list.records.length === 0) return emptyState;
    if (rows.length === 0)
      return <EmptyState icon="magnify" title={t('common.noMatches')} body={noMatchesBody} />;
    return (
      <FlashList
        ref={listRef}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={record => record.id}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={rows.length}>
            {renderRow(item)}
          </ListCell>
        )}
        ListHeaderComponent={matches.length === 0 ? SimilarNamesHeader : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <SearchQueryContext value={query}>
      {list.unreadableCount > 0 && (
        <View style={styles.callout}>
          <Callout
            severity="warning"
            message={t('common.unreadableRecords', { count: list.unreadableCount })}
          />
        </View>
      )}
      {renderContent()}
    </SearchQueryContext>
  );
}

function SimilarNamesHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.similarHeader}>
      <AppText role="heading" variant="value" weight="semibold">
        {t('common.noMatches')}
      </AppText>
      <AppText variant="caption" isMuted>
        {t('common.similarNames')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: LIST_BOTTOM_PADDING },
  callout: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  similarHeader: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
