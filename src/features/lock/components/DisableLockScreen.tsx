import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/src/providers/BooksContext';

import { useLockSettings } from '../hooks/useLockSettings';
import { CurrentPasscodeStep } from './CurrentPasscodeStep';
import { LockLayout } from './LockLayout';

export function DisableLockScreen(): ReactNode {
  const { t } = useTranslation();
  const { disableLock } = useLockSettings();
  const [wasLockEnabled] = useState(useSettings().lockEnabled);

  async function disableAndClose(): Promise<void> {
    if (await disableLock()) router.dismissTo('/settings');
  }

  if (!wasLockEnabled) return <Redirect href="/settings" />;
  return (
    <LockLayout title={t('lock.disable')}>
      <CurrentPasscodeStep onConfirmed={() => void disableAndClose()} />
    </LockLayout>
  );
}
