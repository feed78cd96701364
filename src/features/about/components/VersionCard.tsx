import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import appConfig from '@/app.json';
import { localizeDigits } from '@/src/shared/lib/digits';
import { AppLogo } from '@/src/shared/ui/AppLogo';
import { AppText } from '@/src/shared/ui/AppText';
import { StarPattern } from '@/src/shared/ui/StarPattern';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

export function VersionCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const version = localizeDigits(appConfig.expo.version, useLanguage());
  return (
    <View accessible style={styles.card}>
      <View style={styles.logo}>
        <StarPattern size={340} />
        <AppLogo size={64} isInverted />
      </View>
      <AppText variant="title" color="onBrand" align="center">
        {t('common.appName')}
      </AppText>
      <AppText color="onBrandSecondary" align="center">
        {t('onboarding.tagline')}
      </AppText>
      <AppText variant="label" color="accent" align="center">
        {t('about.version', { version })}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.brandSurface,
  },
  logo: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs },
}));
