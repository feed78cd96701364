import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countRecords } from '@/src/data/repositories/backups';
import { useLiveQuery } from '@/src/providers/queries';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';

import { useBackupTask } from '../hooks/useBackupTask';
import { BackupOverview } from './BackupOverview';
import { TaskFailure } from './TaskFailure';
import { TaskProgress } from './TaskProgress';
import { TaskSuccess } from './TaskSuccess';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useLiveQuery(['recordCounts'], countRecords);
  const { state, startTask, cancelTask, dismissResult } = useBackupTask();

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      {state.status === 'idle' && (
        <QueryContent query={countsQuery}>
          {(counts) => <BackupOverview counts={counts} onStartTask={startTask} />}
        </QueryContent>
      )}
      {state.status === 'running' && <TaskProgress step={state.step} progress={state.progress} onCancel={cancelTask} />}
      {state.status === 'succeeded' && <TaskSuccess result={state.result} onClose={dismissResult} />}
      {state.status === 'failed' && (
        <TaskFailure cause={state.cause} onRetry={() => startTask(state.taskName)} onClose={dismissResult} />
      )}
    </Screen>
  );
}
