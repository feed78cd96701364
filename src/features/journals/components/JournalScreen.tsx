import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { NotFoundScreen } from '@/src/features/shell/components/NotFoundScreen';
import { useCurrencies } from '@/src/providers/BooksContext';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { Notice } from '@/src/shared/feedback/Notice';
import { SearchInput } from '@/src/shared/forms/SearchInput';
import { useKeyboardHeight } from '@/src/shared/hooks/useKeyboardHeight';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { getCurrencyName } from '@/src/shared/lib/recordNames';
import { Button } from '@/src/shared/ui/Button';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { useLanguage } from '@/src/stores/language';
import { contentColumn, spacing } from '@/src/theme/tokens';

import { useJournal } from '../hooks/useJournal';
import { useJournalFilter } from '../hooks/useJournalFilter';
import { isFilterEmpty } from '../lib/emptyFilter';
import { buildFilterParams } from '../lib/filterParams';
import { ExpenseList } from './ExpenseList';
import { FilterChips } from './FilterChips';
import { JournalFooter } from './JournalFooter';
import { JournalListEnd } from './JournalListEnd';

/** With less height above the keyboard, the chips would leave too little for results. It grows with the text size. */
const MIN_HEIGHT_FOR_CHIPS = 420;

interface JournalScreenProps {
  initialFilter: ExpenseFilter;
}

export function JournalScreen({ initialFilter }: JournalScreenProps): ReactNode {
  const currency = useCurrencies().find(({ code }) => code === initialFilter.currencyCode);
  return currency ? <Journal currency={currency} initialFilter={initialFilter} /> : <NotFoundScreen />;
}

function Journal({ currency, initialFilter }: JournalScreenProps & { currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { filter, typedQuery, setTypedQuery, updateFilter, clearFilter } = useJournalFilter(initialFilter);
  const query = useJournal(filter);
  const { summary } = query;
  const isJournalEmpty = summary?.expenseCount === 0 && isFilterEmpty(summary.filter);
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const isKeyboardVisible = keyboardHeight > 0;
  const areChipsHidden = isKeyboardVisible && height - keyboardHeight < MIN_HEIGHT_FOR_CHIPS * fontScale;

  function addExpense(): void {
    // The form takes the filter's currency, category and vendor, so that the new expense appears in this list.
    router.navigate({ pathname: '/expense/form', params: buildFilterParams(filter) });
  }

  const header = (
    <ScreenHeader
      title={t('journals.journalTitle', { currency: getCurrencyName(currency, language) })}
      actions={<RoundButton icon="plus" label={t('common.addButton.expense.name')} onPress={addExpense} />}
    />
  );

  if (isJournalEmpty) {
    return (
      <Screen>
        {header}
        <ScrollContent>
          <MessageState icon="plus" title={t('journals.empty.title')} message={t('journals.empty.message')}>
            <Button label={t('journals.empty.action')} icon="plus" onPress={addExpense} />
          </MessageState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      <View style={styles.section}>
        <SearchInput label={t('journals.search')} value={typedQuery} onChange={setTypedQuery} />
        {/* The chips stay mounted, because their vendor sheet opens the keyboard too. */}
        <View style={areChipsHidden && styles.hidden}>
          <FilterChips filter={filter} onChange={updateFilter} />
        </View>
      </View>
      <ExpenseList
        // The result of another filter starts at the top.
        key={JSON.stringify(summary?.filter)}
        query={query}
        header={
          summary?.correctedQuery ? (
            <View style={styles.section}>
              <Notice kind="info" message={t('journals.correctedSearch', { query: summary.correctedQuery })} />
            </View>
          ) : undefined
        }
        showVendorNames
        renderEnd={(loadedSummary) => (
          <JournalListEnd
            summary={loadedSummary}
            onClearRange={() => updateFilter({ range: null })}
            onClearFilter={clearFilter}
          />
        )}
      />
      {summary && (
        <JournalFooter
          summary={summary}
          isCompact={isKeyboardVisible}
          onExport={() => router.navigate({ pathname: '/expense-report', params: buildFilterParams(summary.filter) })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { ...contentColumn, gap: spacing.xs, paddingTop: spacing.xs },
  hidden: { display: 'none' },
});
