import type { Currency } from '@/src/data/records';
import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import type { IsoDate } from '@/src/shared/lib/isoDate';

/** The form's "Paid from" value until the user chooses an account, or null for "No account". */
export const REMEMBERED_ACCOUNT = 'remembered';

interface PaymentSelection {
  paymentAccountId: string | null;
  currency: Currency;
  date: IsoDate;
}

export interface Payment {
  /** The account that pays, if any. */
  account?: AccountWithBalance;
  /** The remembered account, if it does not pay because it was opened after the expense's date. */
  droppedAccount?: AccountWithBalance;
}

export function resolvePayment(
  { paymentAccountId, currency, date }: PaymentSelection,
  accounts: AccountWithBalance[],
): Payment {
  if (paymentAccountId !== REMEMBERED_ACCOUNT) return { account: accounts.find(({ id }) => id === paymentAccountId) };

  const account = accounts.find(({ id }) => id === currency.lastPaymentAccountId);
  // The opening balance already reflects what was spent before the opening date.
  return account && date < account.openingDate ? { droppedAccount: account } : { account };
}
