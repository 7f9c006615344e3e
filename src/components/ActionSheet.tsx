import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../lib/theme/theme';
import { radii, spacing } from '../lib/theme/tokens';
import { ActionRow, type ActionRowProps } from './ActionRow';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface ActionSheetProps {
  title: string;
  actions: ActionRowProps[];
  onClose(): void;
}

/** A bottom sheet, open while mounted. It closes before the selected action runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [pendingAction, setPendingAction] = useState<ActionRowProps | null>(null);

  function runAction(action: ActionRowProps): void {
    onClose();
    action.onPress();
  }

  // iOS cannot present a dialog or the share sheet until this modal is dismissed. Android can, and
  // never calls onDismiss.
  const selectAction = Platform.OS === 'android' ? runAction : setPendingAction;

  return (
    <ModalLayer
      label={title}
      visible={pendingAction === null}
      onDismiss={() => pendingAction && runAction(pendingAction)}
      onRequestClose={onClose}
      onScrimPress={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="value"
            weight="semibold"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.actions}
        >
          {actions.map(action => (
            <ActionRow key={action.label} {...action} onPress={() => selectAction(action)} />
          ))}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    maxHeight: '85%',
    marginTop: 'auto',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));
