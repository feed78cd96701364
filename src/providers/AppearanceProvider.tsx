import { NavigationBar } from 'expo-navigation-bar';
import { LocaleProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ThemePreference } from '@/src/data/fields';
import { i18n } from '@/src/i18n/i18n';
import { SystemBars } from '@/src/shared/layout/SystemBars';
import { getDirection } from '@/src/shared/lib/direction';
import { useLanguage } from '@/src/stores/language';
import { COLORS } from '@/src/theme/colors';
import { ColorSchemeContext } from '@/src/theme/useColors';

/** The root view: it sets the colour scheme, the strings and the layout direction. */
export function AppearanceProvider({ theme, children }: PropsWithChildren<{ theme: ThemePreference }>): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const backgroundColor = COLORS[scheme].background;
  // The direction follows the language, so the layout is right even where the native flag does not persist.
  const direction = getDirection(useLanguage());

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  useEffect(() => {
    // A new activity takes the phone's scheme, but expo-navigation-bar skips a style that it set in the previous one.
    if (Platform.OS === 'android') NavigationBar.setStyle('auto');
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor }}>
      <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorSchemeContext value={scheme}>
        <I18nextProvider i18n={i18n}>
          <LocaleProvider direction={direction}>{children}</LocaleProvider>
        </I18nextProvider>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}
