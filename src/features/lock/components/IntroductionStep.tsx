import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/shared/feedback/Notice';
import { Button } from '@/src/shared/ui/Button';

import { LockMessage } from './LockMessage';

export function IntroductionStep({ onContinue }: { onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <LockMessage title={t('lock.introduction.title')} paragraphs={[t('lock.introduction.message')]}>
      <Notice kind="warning" message={t('lock.introduction.warning')} />
      <Button label={t('lock.introduction.continue')} variant="accent" onPress={onContinue} />
      <Button
        label={t('lock.introduction.backUp')}
        icon="backup-restore"
        variant="onBrand"
        onPress={() => router.navigate('/backup')}
      />
    </LockMessage>
  );
}
