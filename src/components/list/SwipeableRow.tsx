import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useSwipeState } from './useSwipeState';

const DELETE_BUTTON_WIDTH = 88;
const MIN_ROW_HEIGHT = 62;

interface SwipeableRowProps<T> {
  record: T;
  /** All the text of the row, in reading order. */
  label: string;
  /** When set, the row is a checkbox. */
  isChecked?: boolean;
  onPress(record: T): void;
  onLongPress?(record: T): void;
  /** When omitted, the row cannot be swiped. */
  onDelete?(record: T): void;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A list row that reveals Delete when swiped. A screen reader gets Delete as a row action. */
export function SwipeableRow<T extends { id: string }>({
  record,
  label,
  isChecked,
  onPress,
  onLongPress,
  onDelete,
  accessory,
  children,
}: SwipeableRowProps<T>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { swipeableRef, isSwiped, startSwipe, endSwipe } = useSwipeState(
    record.id,
    onDelete !== undefined,
  );

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete?.(record);
  }

  const renderDeleteButton = (): ReactNode => (
    <View style={styles.deleteSlot}>
      {isSwiped && (
        <Touchable label={t('common.delete')} onPress={requestDeletion} style={styles.deleteButton}>
          <Icon name="trash-can-outline" size="large" color={colors.onAccent} />
          <AppText
            variant="caption"
            weight="semibold"
            color={colors.onAccent}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={onDelete !== undefined}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={endSwipe}
      childrenContainerStyle={styles.row}
    >
      <Touchable
        label={label}

        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDeletion}
        // A canceled swipe restores the row without calling onSwipeableClose.
        onPressIn={() => isSwiped && swipeableRef.current?.close()}
        onPress={isSwiped ? undefined : () => onPress(record)}
        onLongPress={isSwiped || !onLongPress ? undefined : () => onLongPress(record)}
        style={[styles.content, accessory !== undefined && styles.contentBeforeAccessory]}
      >
        {children}
      </Touchable>
      {accessory}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  contentBeforeAccessory: { paddingRight: 0 },
  deleteSlot: { width: DELETE_BUTTON_WIDTH },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.verdict.NG,
  },
}));
