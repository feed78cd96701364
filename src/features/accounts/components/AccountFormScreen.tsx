import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPES, TEXT_LIMITS } from '@/src/data/fields';
import { CurrencySwitch } from '@/src/features/currencies/components/CurrencySwitch';
import { CalculatorKeypad } from '@/src/shared/forms/CalculatorKeypad';
import { DateField } from '@/src/shared/forms/DateField';
import { FormLoader } from '@/src/shared/forms/FormLoader';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';

import { type AccountFormSource, useAccountForm, useAccountFormSource } from '../hooks/useAccountForm';
import { OpeningBalanceCard } from './OpeningBalanceCard';

export function AccountFormScreen({ accountId }: { accountId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const query = useAccountFormSource(accountId);
  const title = accountId === undefined ? t('accounts.form.newTitle') : t('accounts.form.editTitle');
  return (
    <FormLoader title={title} query={query}>
      {(source) => <AccountForm title={title} source={source} />}
    </FormLoader>
  );
}

function AccountForm({ title, source }: { title: string; source: AccountFormSource }): ReactNode {
  const { t } = useTranslation();
  const { form, actions, currency, saveAccount } = useAccountForm(source);
  const { control } = form;
  const isCurrencyLocked = source.firstEntryDate !== null;
  const typeOptions = ACCOUNT_TYPES.map((type) => ({ value: type, label: t(`accounts.types.${type}`) }));

  return (
    <FormScreen
      title={title}
      control={control}
      actions={actions}
      onSave={saveAccount}
      keypad={<CalculatorKeypad form={form} name="openingAmount" currency={currency} />}
      headerActions={
        !isCurrencyLocked && (
          <Controller
            control={control}
            name="currencyCode"
            rules={{ deps: 'openingAmount' }}
            render={({ field }) => <CurrencySwitch currency={currency} onChange={field.onChange} />}
          />
        )
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            label={t('accounts.form.type')}
            options={typeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        icon="wallet-outline"
        maxLength={TEXT_LIMITS.accountName}
        autoFocus={source.account === null}
      />
      <OpeningBalanceCard control={control} currency={currency} isCurrencyLocked={isCurrencyLocked} />
      <DateField control={control} name="openingDate" label={t('accounts.form.openingDate')} />
    </FormScreen>
  );
}
