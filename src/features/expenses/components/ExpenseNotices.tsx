import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExpenseDetails } from '@/src/data/repositories/expenses';
import { BalanceNotices } from '@/src/features/accounts/components/BalanceNotices';
import { FutureDateNotice } from '@/src/features/accounts/components/FutureDateNotice';
import { Notice } from '@/src/shared/feedback/Notice';
import { findTypedAmount } from '@/src/shared/forms/amountTextField';
import { sumAmounts } from '@/src/shared/lib/money';

import { type PaymentBinding, usePayment } from '../hooks/usePayment';

/** Says what saving does to the paying account. It watches the form, so the form itself need not re-render. */
export function ExpenseNotices({
  expense,
  ...binding
}: PaymentBinding & { expense: ExpenseDetails | null }): ReactNode {
  const { t } = useTranslation();
  const [amountText, date] = useWatch({ control: binding.control, name: ['amount', 'date'] });
  const { account, droppedAccount } = usePayment(binding);
  const amount = findTypedAmount(amountText, binding.currency) ?? 0;
  const alreadyPaidAmount = expense && expense.paymentAccountId === account?.id ? expense.amount : 0;

  return (
    <>
      {account && (
        <BalanceNotices
          account={account}
          resultingBalance={sumAmounts([account.balance, alreadyPaidAmount, -amount])}
          date={date}
        />
      )}
      {droppedAccount && <Notice kind="info" message={t('expenses.payment.dropped', { name: droppedAccount.name })} />}
      <FutureDateNotice date={date} />
    </>
  );
}
