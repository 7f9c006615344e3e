import { useState } from 'react';

import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';

/**
 * True from the first verdict until the form is replaced by an incomplete one. The result block
 * keeps its height meanwhile, so that retyping a field does not move the form.
 */
export function useHasShownVerdict(): boolean {
  const { revision } = useChecker();
  const hasVerdict = useCheckerSelector(state => state.check !== null);
  const [verdictRevision, setVerdictRevision] = useState<number | null>(null);
  if (hasVerdict && verdictRevision !== revision) setVerdictRevision(revision);
  return hasVerdict || verdictRevision === revision;
}
