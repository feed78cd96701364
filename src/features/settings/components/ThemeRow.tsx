import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_PREFERENCES } from '@/src/data/fields';
import { updateSettings } from '@/src/data/repositories/settings';
import { useSettings } from '@/src/providers/BooksContext';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { IconTile } from '@/src/shared/ui/IconTile';

import { SettingsRow } from './SettingsRow';

const THEME_ICONS = { system: 'theme-light-dark', light: 'white-balance-sunny', dark: 'weather-night' } as const;

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const runWrite = useWriteAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        valueText={t(`settings.themes.${settings.theme}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map((theme) => ({
          value: theme,
          title: t(`settings.themes.${theme}`),
          leading: <IconTile icon={THEME_ICONS[theme]} />,
        }))}
        value={settings.theme}
        onSelect={(theme) => void runWrite((database) => updateSettings(database, { theme }))}
      />
    </>
  );
}
