import { useRef, useState } from 'react';

interface AsyncTask {
  isRunning: boolean;
  /** Describes the failure of the last run. */
  errorMessage: string | null;
  /** Runs `task` unless one is running, so a double tap runs it once. Never rejects. */
  runTask(task: () => Promise<void>): Promise<void>;
}

/** Resolves after the next frame, so that a spinner is visible before synchronous work starts. */
function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useAsyncTask(describeError: (error: unknown) => string): AsyncTask {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // A second tap can arrive before isRunning is rendered.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await waitForPaint();
      await task();
    } catch (error) {
      setFailure({ error });
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, errorMessage: failure && describeError(failure.error), runTask };
}
