import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrencyTile } from '@/src/features/currencies/components/CurrencyTile';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { getMonthName } from '@/src/shared/lib/dateNames';
import { getCurrencyName, getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { AppText } from '@/src/shared/ui/AppText';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { MainFigure } from '@/src/shared/ui/MainFigure';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import type { JournalMonth } from '../hooks/useJournalMonths';
import { CategoryBar } from './CategoryBar';

/** Opens the journal on all time, so that an earlier month's expenses never seem to be missing. */
export function JournalCard({ currency, month, spending }: JournalMonth): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatFigure } = useMoneyFormatter();
  const monthName = getMonthName(month, language);
  const hasExpenses = spending.expenseCount > 0;

  return (
    <Touchable onPress={() => router.navigate(`/journal/${currency.code}`)}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <CurrencyTile code={currency.code} />
          <View style={styles.titles}>
            <AppText variant="bodyBold">{getCurrencyName(currency, language)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {hasExpenses
                ? t('journals.monthCount', { count: spending.expenseCount, month: monthName })
                : t('journals.nothingSpent', { month: monthName })}
            </AppText>
          </View>
          <Icon name="chevron-right" color="secondaryText" />
        </View>
        <MainFigure
          variant="title"
          figure={formatFigure(spending.total, currency)}
          unit={getCurrencyUnit(currency, language)}
        />
        {hasExpenses && <CategoryBar spending={spending} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
