import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { updateSettings } from '@/src/data/repositories/settings';
import { useSettings } from '@/src/providers/BooksContext';
import { useToday } from '@/src/providers/TodayProvider';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { AppLogo } from '@/src/shared/ui/AppLogo';
import { AppText } from '@/src/shared/ui/AppText';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { useLanguage } from '@/src/stores/language';
import { contentColumn, GRID_FONT_SCALE_LIMIT, spacing } from '@/src/theme/tokens';

/** On a narrower screen the name and the date need the logo's space. The limit grows with the text size. */
const MIN_WIDTH_WITH_LOGO = 375;

export function DashboardHeader(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { reportHeaderName, amountsHidden } = useSettings();
  const runWrite = useWriteAction();

  return (
    <View style={styles.header}>
      {width >= MIN_WIDTH_WITH_LOGO * fontScale && <AppLogo size={44} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
          {reportHeaderName || t('common.appName')}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
          {formatDate(today, language, { showWeekday: true })}
        </AppText>
      </View>
      <View style={styles.actions}>
        <RoundButton
          icon={amountsHidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(amountsHidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
          onPress={() => void runWrite((database) => updateSettings(database, { amountsHidden: !amountsHidden }))}
        />
        <RoundButton icon="cog-outline" label={t('settings.title')} onPress={() => router.navigate('/settings')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.xs },
});
