import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { getCurrentTimestamp } from '../../lib/records/metadata';
import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';
import { deriveCheckerState, type Check } from '../../lib/state/deriveCheckerState';
import { showToast } from '../../lib/state/toast';
import { SaveCheckDialog } from './SaveCheckDialog';

export function CheckerFooter({ onNextRack }: { onNextRack(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { form, hasDraftWriteFailed } = useChecker();
  const hasVerdict = useCheckerSelector(state => state.check !== null);
  const savedCheckId = useCheckerSelector(state => state.values.savedCheckId);
  const [checkToSave, setCheckToSave] = useState<Check | null>(null);

  // Read on demand, so that a slider step does not render the footer.
  const getCheck = (): Check | null => deriveCheckerState(form.getState().values).check;

  function openExport(): void {
    const check = getCheck();
    if (check === null) return;
    navigation.navigate('Export', {
      subject: { type: 'check', input: check.input, savedCheckId },
      timestamp: getCurrentTimestamp(),
    });
  }

  function finishSave(id: string): void {
    // After Save as new, the form no longer stands for the check that it was loaded from.
    if (id !== savedCheckId) form.change('savedCheckId', undefined);
    setCheckToSave(null);
    navigation.popTo('Tabs', { screen: 'Saved', params: { lastSavedAt: getCurrentTimestamp() } });
    showToast(t('checker.toast.saved'), { label: t('checker.nextRack'), onPress: onNextRack });
  }

  return (
    <>
      <ErrorText message={hasDraftWriteFailed ? t('checker.draftFailed') : null} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('exportImage.title')}
          isDisabled={!hasVerdict}
          onPress={openExport}
        />
        <Button
          icon="bookmark-outline"
          label={t('common.save')}
          isDisabled={!hasVerdict}
          onPress={() => setCheckToSave(getCheck())}
        />
      </ButtonRow>
      {checkToSave && (
        <SaveCheckDialog
          check={checkToSave}
          savedCheckId={savedCheckId}
          onSaved={finishSave}
          onClose={() => setCheckToSave(null)}
        />
      )}
    </>
  );
}
