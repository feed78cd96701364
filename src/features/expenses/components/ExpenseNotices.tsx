import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExpenseDetails } from '@/src/data/repositories/expenses';
import { BalanceNotices } from '@/src/features/accounts/components/BalanceNotices';
import { FutureDateNotice } from '@/src/features/accounts/components/FutureDateNotice';
import { buildDraftEntry } from '@/src/features/accounts/lib/ledgerChange';
import { Notice } from '@/src/shared/feedback/Notice';
import { findTypedAmount } from '@/src/shared/forms/amountTextField';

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
  const payment = expense?.payment ?? null;
  // An account that stops paying loses a withdrawal, so it needs no warning.
  const savedEntry = payment?.accountId === account?.id ? payment : null;
  const draftEntry = buildDraftEntry({ kind: 'withdrawal', amount, date }, payment);

  return (
    <>
      {account && <BalanceNotices key={account.id} change={{ account, savedEntry, draftEntry }} />}
      {droppedAccount && <Notice kind="info" message={t('expenses.payment.dropped', { name: droppedAccount.name })} />}
      <FutureDateNotice date={date} />
    </>
  );
}
