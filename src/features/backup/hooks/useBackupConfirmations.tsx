import { useTranslation } from 'react-i18next';

import { countRecords } from '@/src/data/repositories/backups';
import { useSettings } from '@/src/providers/BooksContext';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import { requestConfirmation } from '@/src/shared/feedback/confirmation';
import { useLanguage } from '@/src/stores/language';

import { CountComparison } from '../components/CountComparison';
import { formatTimestampDate, hasUserData } from '../lib/backupStatus';
import type { TaskContext } from './backupTasks';

export function useBackupConfirmations(): Pick<TaskContext, 'confirmSent' | 'confirmRestore'> {
  const { t } = useTranslation();
  const database = useDatabase();
  const language = useLanguage();
  const settings = useSettings();

  return {
    async confirmSent() {
      const choice = await requestConfirmation({
        icon: 'send-check-outline',
        title: t('backup.confirmSent.title'),
        message: t('backup.confirmSent.message'),
        confirmLabel: t('backup.confirmSent.confirm'),
        cancelLabel: t('backup.confirmSent.cancel'),
      });
      return choice === 'confirm';
    },

    async confirmRestore(backup) {
      const currentCounts = await countRecords(database);
      const isDestructive = hasUserData(currentCounts, settings);
      const kind = isDestructive ? 'confirmReplace' : 'confirmRestore';
      const choice = await requestConfirmation({
        icon: 'backup-restore',
        title: t(`backup.${kind}.title`),
        message: t(`backup.${kind}.message`, { date: formatTimestampDate(backup.createdAt, language) }),
        details: <CountComparison currentCounts={currentCounts} backupCounts={backup.counts} />,
        confirmLabel: t(`backup.${kind}.confirm`),
        isDestructive,
      });
      return choice === 'confirm';
    },
  };
}
