import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { localizeDigits } from '@/src/shared/lib/digits';
import { AppLogo } from '@/src/shared/ui/AppLogo';
import { AppText } from '@/src/shared/ui/AppText';
import { BrandCard } from '@/src/shared/ui/BrandCard';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

export function VersionCard(): ReactNode {
  const { t } = useTranslation();
  const version = localizeDigits(appConfig.expo.version, useLanguage());
  return (
    <BrandCard accessible style={styles.card}>
      <AppLogo size={64} isInverted />
      <View style={styles.titles}>
        <AppText variant="title" color="onBrand">
          {t('common.appName')}
        </AppText>
        <AppText color="onBrandSecondary">{t('onboarding.tagline')}</AppText>
        <AppText variant="label" color="accent">
          {t('about.version', { version })}
        </AppText>
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
});
