import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/src/data/repositories/settings';
import { useSwitchLanguage } from '@/src/providers/LanguageSwitchContext';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { type Language, LANGUAGES } from '@/src/shared/lib/language';
import { useLanguage } from '@/src/stores/language';

import { SettingsRow } from './SettingsRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const activeLanguage = useLanguage();
  const runWrite = useWriteAction();
  const switchLanguage = useSwitchLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveLanguage(language: Language): void {
    if (language === activeLanguage) return;
    void runWrite(async (database) => {
      await updateSettings(database, { language });
      await switchLanguage(language);
    });
  }

  return (
    <>
      <SettingsRow
        icon="translate"
        title={t('settings.language')}
        subtitle={t('settings.calendar')}
        valueText={t('common.languageName')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('settings.language')}
        // Each option is in its own language, so that a reader of either can find it.
        options={LANGUAGES.map((language) => ({
          value: language,
          title: t('common.languageName', { lng: language }),
          subtitle: t('settings.calendar', { lng: language }),
        }))}
        value={activeLanguage}
        onSelect={saveLanguage}
      />
    </>
  );
}
