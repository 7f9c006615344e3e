import type { FormApi } from 'final-form';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { createEmptyCheckerValues } from '../forms/createFormValues';
import type { CheckerFormValues } from '../forms/formValues';
import { hasEnteredValues } from '../forms/hasEnteredValues';
import { createLiveForm, FormProvider } from '../forms/liveForm';
import { useFormSelector } from '../forms/useFormSelector';
import type { Repository } from '../storage/createRepository';
import { createRequiredContext } from './createRequiredContext';
import { deriveCheckerState, type CheckerState } from './deriveCheckerState';
import { useSettings } from './SettingsProvider';
import { useDraftPersistence } from './useDraftPersistence';

interface CheckerStore {
  form: FormApi<CheckerFormValues>;
  /** Counts the calls of replaceValues. */
  revision: number;
  hasDraftWriteFailed: boolean;
  replaceValues(values: CheckerFormValues): void;
}

const [CheckerContext, useChecker] = createRequiredContext<CheckerStore>('CheckerContext');
export { useChecker };

export function useCheckerSelector<Selected>(select: (state: CheckerState) => Selected): Selected {
  return useFormSelector(useChecker().form, values => select(deriveCheckerState(values)));
}

interface CheckerProviderProps {
  repository: Repository;
  draft: CheckerFormValues | null;
  children: ReactNode;
}

/** Holds the Checker form above the navigator, so that other pages can read and fill it. */
export function CheckerProvider({ repository, draft, children }: CheckerProviderProps): ReactNode {
  const { defaultMarginMm } = useSettings().settings;
  const [revision, setRevision] = useState(0);
  const [form] = useState(() =>
    createLiveForm(
      draft ?? createEmptyCheckerValues(defaultMarginMm),
      values => deriveCheckerState(values).errors,
    ),
  );
  const hasDraftWriteFailed = useDraftPersistence(form, repository);

  const previousDefaultMarginMm = useRef(defaultMarginMm);
  useEffect(() => {
    if (defaultMarginMm === previousDefaultMarginMm.current) return;
    previousDefaultMarginMm.current = defaultMarginMm;
    if (!hasEnteredValues(form.getState().values)) form.change('marginMm', defaultMarginMm);
  }, [defaultMarginMm, form]);

  const store = useMemo<CheckerStore>(
    () => ({
      form,
      revision,
      hasDraftWriteFailed,
      replaceValues(values) {
        form.initialize(values);
        setRevision(current => current + 1);
      },
    }),
    [form, revision, hasDraftWriteFailed],
  );

  return (
    <CheckerContext value={store}>
      <FormProvider form={form}>{children}</FormProvider>
    </CheckerContext>
  );
}
