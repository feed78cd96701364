import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountOptions } from '@/src/features/accounts/hooks/useAccountOptions';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { SelectField } from '@/src/shared/forms/SelectField';
import { IconTile } from '@/src/shared/ui/IconTile';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';

import { type PaymentBinding, usePayment } from '../hooks/usePayment';

export function PaymentAccountField({ control, currency, accounts }: PaymentBinding): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'paymentAccountId' });
  const { account } = usePayment({ control, currency, accounts });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const accountOptions = useAccountOptions(accounts.filter(({ currencyCode }) => currencyCode === currency.code));
  const noAccountOption = {
    value: null,
    title: t('expenses.payment.none'),
    subtitle: t(accountOptions.length > 0 ? 'expenses.payment.noneHint' : 'expenses.payment.noAccounts'),
    leading: <IconTile icon="minus-circle-outline" hexColor={CATEGORY_COLORS.grey} />,
  };

  return (
    <>
      <SelectField
        label={t('expenses.payment.label')}
        icon="wallet-outline"
        valueText={account?.name ?? noAccountOption.title}
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('expenses.payment.label')}
        options={[noAccountOption, ...accountOptions]}
        value={account?.id ?? null}
        onSelect={field.onChange}
      />
    </>
  );
}
