import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/src/data/database';
import { RuleError } from '@/src/data/ruleError';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import { useServices } from '@/src/providers/ServicesContext';

import { showToast } from '../feedback/toast';

export type Write = (database: Database) => Promise<unknown>;

/** Resolves to true if `write` succeeded. It never rejects. */
export type RunWrite = (write: Write, successMessage?: string) => Promise<boolean>;

/**
 * Returns the function that runs a user's write. A call made while another is running is ignored. A failure shows
 * an error toast, and a `successMessage` confirms with a haptic and a toast.
 */
export function useWriteAction(): RunWrite {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const database = useDatabase();
  const isRunning = useRef(false);

  const runWithFeedback: RunWrite = async (write, successMessage) => {
    try {
      await write(database);
    } catch (error) {
      haptics.playFeedback('error');
      showToast('error', error instanceof RuleError ? t(`errors.rules.${error.code}`) : t('errors.writeFailed'));
      return false;
    }
    if (successMessage) {
      haptics.playFeedback('success');
      showToast('success', successMessage);
    }
    return true;
  };

  return async (write, successMessage) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    const hasSucceeded = await runWithFeedback(write, successMessage);
    isRunning.current = false;
    return hasSucceeded;
  };
}
