import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/features/settings/components/SettingsRow';
import { useSettings } from '@/src/providers/BooksContext';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';

import { formatLastBackup } from '../lib/backupStatus';

export function BackupSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const dateContext = useDateLabelContext();
  return (
    <SettingsRow
      icon="backup-restore"
      title={t('backup.title')}
      subtitle={formatLastBackup(lastBackupAt, dateContext)}
      onPress={() => router.navigate('/backup')}
    />
  );
}
