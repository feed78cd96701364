import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/ServicesContext';
import { Button } from '@/src/shared/ui/Button';

import { LockMessage } from './LockMessage';

/** Shown when the hash is gone. The phone's own screen lock, if it has one, replaces the passcode. */
export function RecoveryStep({ onConfirmed }: { onConfirmed(): void }): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();

  async function confirmOwner(): Promise<void> {
    const prompt = { title: t('lock.recovery.prompt'), cancelLabel: t('common.cancel') };
    const result = await biometrics.confirmScreenLock(prompt);
    if (result === 'confirmed' || result === 'notSet') onConfirmed();
  }

  return (
    <LockMessage title={t('lock.recovery.title')} paragraphs={[t('lock.recovery.reason'), t('lock.recovery.remedy')]}>
      <Button label={t('lock.recovery.continue')} variant="accent" onPress={() => void confirmOwner()} />
    </LockMessage>
  );
}
