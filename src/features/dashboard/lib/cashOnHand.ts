import { ACCOUNT_TYPES, type AccountType } from '@/src/data/fields';
import type { Currency } from '@/src/data/records';
import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { sumAmounts } from '@/src/shared/lib/money';

export interface CashOnHand {
  currency: Currency;
  total: number;
  /** One subtotal for each account type that has an active account. */
  subtotals: { type: AccountType; total: number }[];
}

/** Sums the balances of the active accounts in `currency`. */
export function getCashOnHand(accounts: AccountWithBalance[], currency: Currency): CashOnHand {
  const countedAccounts = accounts.filter((account) => !account.archived && account.currencyCode === currency.code);
  const subtotals = ACCOUNT_TYPES.flatMap((type) => {
    const balances = countedAccounts.filter((account) => account.type === type).map((account) => account.balance);
    return balances.length > 0 ? [{ type, total: sumAmounts(balances) }] : [];
  });
  return { currency, subtotals, total: sumAmounts(subtotals.map((subtotal) => subtotal.total)) };
}
