import { useMemo, useState, type ReactNode } from 'react';

import type { Settings } from '../records/settings';
import type { Repository } from '../storage/createRepository';
import { createRequiredContext } from './createRequiredContext';
import { PresentationProvider } from './PresentationProvider';

interface SettingsStore {
  settings: Settings;
  /** Rejects when the write fails; `settings` is then unchanged. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const [SettingsContext, useSettings] = createRequiredContext<SettingsStore>('SettingsContext');
export { useSettings };

interface SettingsProviderProps {
  repository: Repository;
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  repository,
  initialSettings,
  children,
}: SettingsProviderProps): ReactNode {
  const [settings, setSettings] = useState(initialSettings);

  const store = useMemo<SettingsStore>(
    () => ({
      settings,
      async updateSettings(changes) {
        const updatedSettings = { ...settings, ...changes };
        await repository.setSettings(updatedSettings);
        setSettings(updatedSettings);
      },
    }),
    [repository, settings],
  );

  return (
    <SettingsContext value={store}>
      <PresentationProvider settings={settings}>{children}</PresentationProvider>
    </SettingsContext>
  );
}
