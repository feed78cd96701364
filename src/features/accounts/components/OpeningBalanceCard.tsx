import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import { AmountField } from '@/src/shared/forms/AmountField';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { AppText } from '@/src/shared/ui/AppText';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { spacing } from '@/src/theme/tokens';

import { type AccountFormState, BALANCE_SIGNS } from '../hooks/useAccountForm';

interface OpeningBalanceCardProps {
  control: AccountFormState['form']['control'];
  currency: Currency;
  isCurrencyLocked: boolean;
}

/** The amount and sign of an opening balance. */
export function OpeningBalanceCard({ control, currency, isCurrencyLocked }: OpeningBalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { field: signField } = useController({ control, name: 'openingSign' });
  const isExchanger = useWatch({ control, name: 'type' }) === 'sarafi';
  const signOptions = BALANCE_SIGNS.map((sign) => ({
    value: sign,
    label: isExchanger ? t(`accounts.form.exchangerSigns.${sign}`) : t(`accounts.form.signs.${sign}`),
  }));

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('accounts.openingBalance')} />
      <AmountField
        control={control}
        name="openingAmount"
        label={t('accounts.openingBalance')}
        currency={currency}
        isNegative={signField.value === 'negative'}
      />
      <SegmentedControl
        label={t('accounts.form.sign')}
        options={signOptions}
        value={signField.value}
        onChange={signField.onChange}
      />
      {isCurrencyLocked && (
        <View style={styles.lockNote}>
          <Icon name="lock-outline" size={16} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" style={styles.lockText}>
            {t('errors.rules.account_currency_locked')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  lockNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  lockText: { flex: 1 },
});
