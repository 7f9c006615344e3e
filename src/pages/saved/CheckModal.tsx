import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { DeleteDialog } from '../../components/DeleteDialog';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import type { SavedCheck } from '../../lib/records/savedCheck';
import { useChecker } from '../../lib/state/CheckerProvider';
import { useRecordActions } from '../../lib/state/RecordsProvider';
import { RenameDialog } from './RenameDialog';

export interface CheckModalState {
  type: 'menu' | 'rename' | 'delete';
  check: SavedCheck;
}

interface CheckModalProps extends CheckModalState {
  onChange(state: CheckModalState | null): void;
}

/** The menu of a saved check, or the dialog that the menu led to. */
export function CheckModal({ type, check, onChange }: CheckModalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { form } = useChecker();
  const { deleteCheck } = useRecordActions();
  const closeModal = (): void => onChange(null);

  function openExport(): void {
    navigation.navigate('Export', {
      subject: { type: 'check', input: check.input, savedCheckId: check.id },
      timestamp: check.createdAt,
    });
  }

  async function confirmDeletion(): Promise<void> {
    await deleteCheck(check.id);
    if (form.getState().values.savedCheckId === check.id) form.change('savedCheckId', undefined);
    closeModal();
  }

  switch (type) {
    case 'menu':
      return (
        <ActionSheet
          title={check.name}
          actions={[
            { icon: 'export-variant', label: t('exportImage.title'), onPress: openExport },
            {
              icon: 'pencil-outline',
              label: t('saved.rename'),
              onPress: () => onChange({ type: 'rename', check }),
            },
            {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => onChange({ type: 'delete', check }),
            },
          ]}
          onClose={closeModal}
        />
      );
    case 'rename':
      return <RenameDialog check={check} onClose={closeModal} />;
    case 'delete':
      return (
        <DeleteDialog
          name={check.name}
          body={t('saved.deleteBody')}

          onDelete={confirmDeletion}
          onClose={closeModal}
        />
      );
  }
}
