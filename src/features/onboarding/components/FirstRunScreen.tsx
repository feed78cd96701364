import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/providers/ServicesContext';
import { Screen } from '@/src/shared/layout/Screen';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { SystemBars } from '@/src/shared/layout/SystemBars';
import { LANGUAGES } from '@/src/shared/lib/language';
import { AppLogo } from '@/src/shared/ui/AppLogo';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { StarPattern } from '@/src/shared/ui/StarPattern';
import { spacing } from '@/src/theme/tokens';

import { useFirstRun } from '../hooks/useFirstRun';
import { getSuggestedLanguage } from '../lib/suggestedLanguage';

/** No language is chosen yet, so every line appears in both. */
export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation();
  const suggestedLanguage = getSuggestedLanguage(useServices().locale);
  const createBooks = useFirstRun();

  return (
    <Screen background="brandSurface">
      <SystemBars style="light" />
      <ScrollContent>
        <View style={styles.brand}>
          <View style={styles.logo}>
            <StarPattern size={500} />
            <AppLogo size={104} isInverted />
          </View>
          <AppText variant="mainAmount" color="onBrand" role="heading">
            {t('common.appName', { lng: 'fa' })}
          </AppText>
          <AppText variant="heading" color="accent" style={styles.latinName}>
            {t('common.appName', { lng: 'en' })}
          </AppText>
          {LANGUAGES.map((language) => (
            <AppText key={language} color="onBrandSecondary" align="center">
              {t('onboarding.tagline', { lng: language })}
            </AppText>
          ))}
        </View>
        <View style={styles.prompt}>
          {LANGUAGES.map((language) => (
            <AppText key={language} variant="label" color="onBrandSecondary">
              {t('onboarding.chooseLanguage', { lng: language })}
            </AppText>
          ))}
        </View>
        {LANGUAGES.map((language) => (
          <Button
            key={language}
            label={t('common.languageName', { lng: language })}
            variant={language === suggestedLanguage ? 'accent' : 'onBrand'}
            onPress={() => createBooks(language)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  logo: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.lg },
  latinName: { marginBottom: spacing.md },
  prompt: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
});
