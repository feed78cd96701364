import { useWatch } from 'react-hook-form';

import type { Currency } from '@/src/data/records';
import type { AccountWithBalance } from '@/src/data/repositories/accounts';

import { type Payment, resolvePayment } from '../lib/paymentAccount';
import type { ExpenseFormControl } from './useExpenseValues';

export interface PaymentBinding {
  control: ExpenseFormControl;
  currency: Currency;
  accounts: AccountWithBalance[];
}

/** Watches the form for the account that would pay if it were saved now. */
export function usePayment({ control, currency, accounts }: PaymentBinding): Payment {
  const [paymentAccountId, date] = useWatch({ control, name: ['paymentAccountId', 'date'] });
  return resolvePayment({ paymentAccountId, currency, date }, accounts);
}
