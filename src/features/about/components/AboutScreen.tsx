import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { Button } from '@/src/shared/ui/Button';
import { RowGroup } from '@/src/shared/ui/RowGroup';

import { AboutTopic } from './AboutTopic';
import { VersionCard } from './VersionCard';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent>
        <VersionCard />
        <SectionHeader title={t('about.privacy')} />
        <RowGroup>
          <AboutTopic topic="offline" icon="wifi-off" />
          <AboutTopic topic="storage" icon="cellphone" />
          <AboutTopic topic="passcode" icon="lock-outline" />
          <AboutTopic topic="camera" icon="camera-outline" />
          <AboutTopic topic="sharing" icon="share-variant-outline" />
        </RowGroup>
        <SectionHeader title={t('about.changingPhones')} />
        <RowGroup>
          <AboutTopic topic="backup" icon="backup-restore" />
        </RowGroup>
        <Button label={t('about.openBackup')} variant="secondary" onPress={() => router.navigate('/backup')} />
        <SectionHeader title={t('about.licence')} />
        <RowGroup>
          <AboutTopic topic="font" icon="format-font" />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
