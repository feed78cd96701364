import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrencies } from '@/src/providers/BooksContext';
import { PlaceholderBlock } from '@/src/shared/feedback/ListPlaceholder';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { radii, spacing } from '@/src/theme/tokens';

import { useJournalMonths } from '../hooks/useJournalMonths';
import { JournalCard } from './JournalCard';

export function JournalsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalMonths();
  return (
    <Screen>
      <ScreenHeader
        title={t('journals.title')}
        navigation="none"
        actions={
          <RoundButton
            icon="chart-box-outline"
            label={t('journals.openReports')}
            onPress={() => router.navigate('/reports')}
          />
        }
      />
      <QueryContent query={query} placeholder={<JournalsPlaceholder />}>
        {(journalMonths) => (
          <ScrollContent>
            {journalMonths.map((journalMonth) => (
              <JournalCard key={journalMonth.currency.code} {...journalMonth} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function JournalsPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const currencies = useCurrencies();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.placeholder}>
      {currencies.map(({ code }) => (
        <PlaceholderBlock key={code} height={168} borderRadius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: spacing.md } });
