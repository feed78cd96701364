import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/src/providers/BooksContext';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { RowGroup } from '@/src/shared/ui/RowGroup';

import { LanguageRow } from './LanguageRow';
import { SettingsRow } from './SettingsRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportHeaderName } = useSettings();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <SectionHeader title={t('settings.general')} />
        <RowGroup>
          <LanguageRow />
          <ThemeRow />
          <SettingsRow
            icon="storefront-outline"
            title={t('settings.reportName.title')}
            subtitle={reportHeaderName}
            onPress={() => router.navigate('/settings/report-name')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
