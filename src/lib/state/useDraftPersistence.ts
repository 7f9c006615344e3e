import type { FormApi } from 'final-form';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CheckerFormValues } from '../forms/formValues';
import type { Repository } from '../storage/createRepository';

const DRAFT_DEBOUNCE_MS = 500;

/** Stores the values of `form` as the draft. Returns true while the last write has failed. */
export function useDraftPersistence(
  form: FormApi<CheckerFormValues>,
  repository: Repository,
): boolean {
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    let storedValues = form.getState().values;
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    async function flushDraft(): Promise<void> {
      clearTimeout(debounceTimer);
      const { values } = form.getState();
      if (values === storedValues) return;
      try {
        await repository.setDraft(values);
        storedValues = values;
        setHasWriteFailed(false);
      } catch {
        setHasWriteFailed(true);
      }
    }

    function scheduleFlush(): void {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flushDraft, DRAFT_DEBOUNCE_MS);
    }

    const unsubscribeForm = form.subscribe(scheduleFlush, { values: true });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') void flushDraft();
    });

    return () => {
      unsubscribeForm();
      appStateSubscription.remove();
      clearTimeout(debounceTimer);
    };
  }, [form, repository]);

  return hasWriteFailed;
}
