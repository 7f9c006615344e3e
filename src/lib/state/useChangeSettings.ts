import { useTranslation } from 'react-i18next';

import type { Settings } from '../records/settings';
import { useSettings } from './SettingsProvider';
import { showErrorToast } from './toast';

/** Returns a function that stores changed settings and reports a failed write in a toast. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  return changes => {
    updateSettings(changes).catch(() => showErrorToast(t('common.saveFailed')));
  };
}
