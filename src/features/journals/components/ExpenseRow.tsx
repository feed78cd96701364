import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import type { JournalPageRow } from '@/src/data/repositories/journal';
import { Icon } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Money } from '@/src/shared/ui/Money';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import { getExpenseDescription } from '../lib/expenseDescription';

interface ExpenseRowProps {
  row: JournalPageRow;
  currency: Currency;
  showVendorName: boolean;
}

export function ExpenseRow({ row, currency, showVendorName }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { description, category } = row;
  const vendorName = showVendorName ? row.vendorName : null;

  return (
    <ListRow
      {...getExpenseDescription({ description, category, vendorName }, language)}
      leading={<IconTile icon={category.icon} hexColor={category.color} />}
      trailing={
        <View style={styles.trailing}>
          {row.hasReceipts && (
            <View role="img" aria-label={t('journals.hasReceipt')}>
              <Icon name="paperclip" size={16} color="secondaryText" />
            </View>
          )}
          <Money amount={row.amount} currency={currency} showUnit={false} />
        </View>
      }
      onPress={() => router.navigate({ pathname: '/expense/form', params: { expenseId: row.id } })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
});
