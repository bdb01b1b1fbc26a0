import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/api-error';
import { playErrorHaptic } from '@/lib/haptics';

interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action, unless it is already running. Never rejects. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  error: unknown;
  /** The text to show for the last failure. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Runs what a button does: one request however often it is pressed, and its failure as text. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();
  // State updates too late to stop a second press in the same frame.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    try {
      await action(...args);
    } catch (failure) {
      playErrorHaptic();
      setError(failure);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    error,
    errorMessage: error === undefined ? undefined : getErrorMessage(error, t),
    clearError: () => setError(undefined),
  };
}
