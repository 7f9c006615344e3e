import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when no provider is above the caller. */
export function createRequiredContext<T>(contextName: string): [Context<T | null>, () => T] {
  const RequiredContext = createContext<T | null>(null);

  function useRequiredContext(): T {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
