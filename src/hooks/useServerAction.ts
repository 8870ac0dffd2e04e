import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, isServerUnreachable } from '../lib/apiError';
import { useServices } from './useServices';

interface ServerAction {
  isRunning: boolean;
  errorMessage: string | null;
  /** Resolves with whether `action` succeeded. A second call during the first is ignored. */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
}

/** The progress of a request that the user started, and its failure in the user's words. */
export function useServerAction(): ServerAction {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function describeError(error: unknown): string {
    const defaultValue = t('serverErrors.unknown');
    if (!(error instanceof ApiError)) {
      crashReporter.reportError(error);
      return defaultValue;
    }
    return t(`serverErrors.${isServerUnreachable(error) ? 'unreachable' : error.errorCode}`, {
      defaultValue,
    });
  }

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunning) {
      return false;
    }
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
      return true;
    } catch (error) {
      setErrorMessage(describeError(error));
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, errorMessage, runAction };
}
