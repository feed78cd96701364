import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSettingsRow } from '@/src/features/backup/components/BackupSettingsRow';
import { LockSettingsGroup } from '@/src/features/lock/components/LockSettingsGroup';
import { useCurrencies, useSettings } from '@/src/providers/BooksContext';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { localizeDigits } from '@/src/shared/lib/digits';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { useLanguage } from '@/src/stores/language';

import { LanguageRow } from './LanguageRow';
import { SettingsRow } from './SettingsRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportHeaderName } = useSettings();
  const currencyCount = useCurrencies().length;
  const language = useLanguage();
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
          <SettingsRow
            icon="cash-multiple"
            title={t('currencies.title')}
            valueText={localizeDigits(currencyCount, language)}
            onPress={() => router.navigate('/currencies')}
          />
        </RowGroup>
        <SectionHeader title={t('settings.security')} />
        <LockSettingsGroup />
        <SectionHeader title={t('settings.yourData')} />
        <RowGroup>
          <BackupSettingsRow />
          <SettingsRow icon="shield-check-outline" title={t('about.title')} onPress={() => router.navigate('/about')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
