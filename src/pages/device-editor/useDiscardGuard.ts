import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useStackNavigation } from '../../lib/navigation/useStackNavigation';

export interface DiscardGuard {
  isPromptOpen: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Lets the next navigation leave without a prompt. */
  allowRemoval(): void;
}

/** Intercepts the back button, the back gesture and Android's back key while there are changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isPromptOpen: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
