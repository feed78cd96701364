import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/src/providers/DatabaseProvider';
import { useServices } from '@/src/providers/ServicesContext';
import { deleteExpiredSharedFiles } from '@/src/services/sharedFileRetention';
import { showToast } from '@/src/shared/feedback/toast';

import { BackupError, type BackupErrorCode } from '../lib/backupError';
import { createProgressReporter } from '../lib/progress';
import { type TaskContext, type TaskName, type TaskResult, TASKS, type TaskStep } from './backupTasks';
import { useBackupConfirmations } from './useBackupConfirmations';

export type FailureCause = BackupErrorCode | 'books_too_large' | 'backup_failed' | 'restore_failed';

type TaskState =
  | { status: 'idle' }
  | { status: 'running'; step: TaskStep; progress: number }
  | { status: 'succeeded'; result: TaskResult }
  | { status: 'failed'; taskName: TaskName; cause: FailureCause };

export interface BackupTask {
  state: TaskState;
  /** Does nothing while another task is running. */
  startTask(taskName: TaskName): Promise<void>;
  cancelTask(): void;
  dismissResult(): void;
}

const IDLE_STATE: TaskState = { status: 'idle' };

function getFailureCause(taskName: TaskName, error: unknown): FailureCause {
  const code = error instanceof BackupError ? error.code : null;
  if (taskName === 'restore') return code ?? 'restore_failed';
  if (code === 'too_large') return 'books_too_large';
  return code === 'not_enough_space' ? code : 'backup_failed';
}

/** Runs one backup or restore at a time. Leaving the screen cancels it. */
export function useBackupTask(): BackupTask {
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const confirmations = useBackupConfirmations();
  const [state, setState] = useState<TaskState>(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createTaskContext(signal: AbortSignal): TaskContext {
    return {
      database,
      services,
      beginStep(step) {
        setState({ status: 'running', step, progress: 0 });
        return createProgressReporter(signal, (progress) => setState({ status: 'running', step, progress }));
      },
      confirmSent() {
        setState(IDLE_STATE);
        return confirmations.confirmSent();
      },
      confirmRestore(backup) {
        setState(IDLE_STATE);
        return confirmations.confirmRestore(backup);
      },
    };
  }

  async function runTask(taskName: TaskName, signal: AbortSignal): Promise<TaskState> {
    // Expired files may hold the space that the task needs.
    await Promise.allSettled([deleteExpiredSharedFiles(services)]);
    try {
      const result = await TASKS[taskName](createTaskContext(signal));
      if (!result) return IDLE_STATE;
      services.haptics.playFeedback('success');
      return { status: 'succeeded', result };
    } catch (error) {
      if (signal.aborted) {
        showToast('error', t(taskName === 'restore' ? 'backup.restoreCancelled' : 'backup.backupCancelled'));
        return IDLE_STATE;
      }
      services.haptics.playFeedback('error');
      return { status: 'failed', taskName, cause: getFailureCause(taskName, error) };
    }
  }

  async function startTask(taskName: TaskName): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState(await runTask(taskName, controllerRef.current.signal));
    controllerRef.current = null;
  }

  return {
    state,
    startTask,
    cancelTask: () => controllerRef.current?.abort(),
    dismissResult: () => setState(IDLE_STATE),
  };
}
