import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/shared/ui/Button';

export function RestoreLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      icon="backup-restore"
      label={t('backup.restore')}
      onPress={() => router.navigate('/backup')}
    />
  );
}
