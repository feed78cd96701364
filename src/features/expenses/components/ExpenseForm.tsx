import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEXT_LIMITS } from '@/src/data/fields';
import { CurrencySwitch } from '@/src/features/currencies/components/CurrencySwitch';
import { VendorField } from '@/src/features/vendors/components/VendorField';
import { AmountField } from '@/src/shared/forms/AmountField';
import { CalculatorKeypad } from '@/src/shared/forms/CalculatorKeypad';
import { DateField } from '@/src/shared/forms/DateField';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';
import { Columns } from '@/src/shared/layout/Columns';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { spacing } from '@/src/theme/tokens';

import { useExpenseForm } from '../hooks/useExpenseForm';
import type { ExpenseFormOptions } from '../hooks/useExpenseValues';
import { CategoryField } from './CategoryField';
import { ExpenseNotices } from './ExpenseNotices';
import { PaymentAccountField } from './PaymentAccountField';
import { ReceiptsField } from './ReceiptsField';

/** The receipts wrap to their own row before the vendor field gets narrower. */
const MIN_VENDOR_WIDTH = 150;

export function ExpenseForm({ title, expense, choices, preset }: ExpenseFormOptions & { title: string }): ReactNode {
  const { t } = useTranslation();
  const { form, actions, attachment, currency, ...handlers } = useExpenseForm({ expense, choices, preset });
  const { control } = form;
  const currencySwitch = <CurrencySwitch currency={currency} onChange={handlers.changeCurrency} />;
  const addAnotherAction = {
    label: t('expenses.saveAndAddAnother'),
    isDisabled: attachment.isAttaching,
    onPress: handlers.saveAndAddAnother,
  };

  return (
    <FormScreen
      title={title}
      control={control}
      actions={{ ...actions, isWriting: actions.isWriting || attachment.isAttaching }}
      onSave={handlers.saveExpense}
      keypad={<CalculatorKeypad form={form} name="amount" currency={currency} />}
      // A small phone's header has room for the delete button or the currency switch, but not both.
      headerActions={
        expense ? (
          <RoundButton
            icon="trash-can-outline"
            color="negative"
            label={t('expenses.delete.action')}
            onPress={() => handlers.removeExpense(expense)}
          />
        ) : (
          currencySwitch
        )
      }
      secondaryAction={expense ? null : addAnotherAction}
    >
      <View>
        {expense && <View style={styles.currencySwitch}>{currencySwitch}</View>}
        <AmountField control={control} name="amount" label={t('common.amount')} currency={currency} autoFocus />
      </View>
      <ExpenseNotices control={control} currency={currency} accounts={choices.accounts} expense={expense} />
      <CategoryField control={control} categories={choices.categories} />
      <Columns>
        <PaymentAccountField control={control} currency={currency} accounts={choices.accounts} />
        <DateField control={control} name="date" label={t('common.date')} isCompact />
      </Columns>
      <TextField
        control={control}
        name="description"
        label={t('expenses.description')}
        icon="text"
        maxLength={TEXT_LIMITS.note}
      />
      <View style={styles.vendorRow}>
        <View style={styles.vendor}>
          <Controller
            control={control}
            name="vendorId"
            render={({ field }) => (
              <VendorField vendors={choices.vendors} vendorId={field.value} onChange={field.onChange} />
            )}
          />
        </View>
        <ReceiptsField control={control} attachment={attachment} onRemove={handlers.removeReceipt} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  currencySwitch: { alignItems: 'center' },
  vendorRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  vendor: { flexGrow: 1, flexBasis: MIN_VENDOR_WIDTH },
});
