import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '../utils/logError';
import { useToast } from './useToast';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Does nothing while an earlier call is pending. It never rejects. */
  run(...parameters: Parameters): Promise<void>;
  isPending: boolean;
}

/** Wraps the work behind a button. Without `onError`, a rejection is logged and shown as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Parameters> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);

  function reportError(error: unknown) {
    logError('A user action', error);
    showToast(t('actionError'), 'error');
  }

  async function run(...parameters: Parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      (onError ?? reportError)(error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
