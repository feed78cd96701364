import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VendorProfile } from '@/src/data/repositories/vendorTotals';
import { ExpenseList } from '@/src/features/journals/components/ExpenseList';
import { useJournal } from '@/src/features/journals/hooks/useJournal';
import { createEmptyFilter } from '@/src/features/journals/lib/emptyFilter';
import { useSelectedCurrency } from '@/src/providers/BooksContext';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { Notice } from '@/src/shared/feedback/Notice';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { SummaryPlaceholder } from '@/src/shared/feedback/SummaryPlaceholder';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { useLanguage } from '@/src/stores/language';
import { contentColumn, spacing } from '@/src/theme/tokens';

import { useVendorProfile } from '../hooks/useVendorProfile';
import { VendorProfileCard } from './VendorProfileCard';
import { VendorProfileMenu } from './VendorProfileMenu';

export function VendorScreen({ vendorId }: { vendorId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useVendorProfile(vendorId);
  return (
    <Screen>
      <ScreenHeader
        title={t('vendorProfile.title')}
        actions={query.isSuccess && <VendorProfileMenu {...query.data} />}
      />
      <QueryContent query={query} placeholder={<SummaryPlaceholder />}>
        {(profile) => <VendorExpenses {...profile} />}
      </QueryContent>
    </Screen>
  );
}

/** Lists one currency at a time, because a day's total cannot add up two currencies. */
function VendorExpenses({ vendor, totals }: VendorProfile): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosenCode, setChosenCode] = useState<string>();
  const selectedTotal = totals.find(({ currency }) => currency.code === chosenCode) ?? totals[0];
  const currencyCode = useSelectedCurrency(selectedTotal?.currency.code).code;
  const query = useJournal({ ...createEmptyFilter(currencyCode), vendorId: vendor.id });

  const header = (
    <View style={styles.header}>
      <VendorProfileCard vendor={vendor} totals={totals} currencyCode={currencyCode} />
      {vendor.archived && <Notice kind="info" message={t('vendorProfile.archivedNotice')} />}
      {totals.length > 1 && (
        <ChipGroup role="radiogroup" aria-label={t('common.currency')}>
          {totals.map(({ currency, expenseCount }) => (
            <Chip
              key={currency.code}
              role="radio"
              label={joinCaptionParts(
                [getCurrencyUnit(currency, language), t('common.expenseCount', { count: expenseCount })],
                language,
              )}
              isSelected={currency.code === currencyCode}
              onPress={() => setChosenCode(currency.code)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );

  return (
    <ExpenseList
      query={query}
      header={header}
      showVendorNames={false}
      renderEnd={() =>
        totals.length === 0 ? (
          <MessageState
            isInline
            icon="storefront-outline"
            title={t('vendorProfile.empty.title')}
            message={t('vendorProfile.empty.message')}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ header: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.xs } });
