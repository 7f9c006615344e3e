import { useCallback, useEffect, useState } from 'react';

import type { CheckerFormValues } from '../forms/formValues';
import { getDefaultSettings, type Settings } from '../records/settings';
import type { Services } from '../services/services';
import { createRepository, type Repository } from '../storage/createRepository';
import { migrateDatabase, NewerSchemaError } from '../storage/migrations';
import { readSettings } from '../storage/preferences';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; settings: Settings; cause: 'storage' | 'newerSchema' }
  | {
      status: 'ready';
      settings: Settings;
      repository: Repository;
      draft: CheckerFormValues | null;
    };

async function loadStartupState(services: Services): Promise<StartupState> {
  let settings = getDefaultSettings(services.getSystemLocale());
  try {
    // Settings are read first so that a database error is shown in the user's language.
    settings = (await readSettings(services.preferenceStore)) ?? settings;
    const driver = await services.openDatabase();
    await migrateDatabase(driver);
    const repository = createRepository(driver, services.preferenceStore);
    return { status: 'ready', settings, repository, draft: await repository.getDraft() };
  } catch (error) {
    return {
      status: 'failed',
      settings,
      cause: error instanceof NewerSchemaError ? 'newerSchema' : 'storage',
    };
  }
}

/** Loads what the Checker needs for its first render. The record lists load afterwards. */
export function useStartup(services: Services): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  const runStartup = useCallback(() => {
    setStartup({ status: 'loading' });
    void loadStartupState(services).then(setStartup);
  }, [services]);

  useEffect(() => {
    runStartup();
    void services.deleteOldExports();
  }, [runStartup, services]);

  return { startup, retryStartup: runStartup };
}
