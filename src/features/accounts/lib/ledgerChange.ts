import type { Entry } from '@/src/data/records';
import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { getSignedAmount } from '@/src/data/repositories/entries';
import { comparePositions, type LedgerPosition, type RunningBalance } from '@/src/data/repositories/lowestBalances';
import { sumAmounts } from '@/src/shared/lib/money';

type LedgerEntry = LedgerPosition & Pick<Entry, 'kind' | 'amount'>;

/** What saving an entry, a transfer or a paid expense does to the ledger of one account. */
export interface LedgerChange {
  account: AccountWithBalance;
  /** The entry of `account` that saving replaces or removes. */
  savedEntry: LedgerEntry | null;
  /** The entry that saving writes to `account`. */
  draftEntry: LedgerEntry | null;
}

/** A new entry is the last of its day. An edited one keeps its sequence number, also on another date or account. */
export function buildDraftEntry(values: Omit<LedgerEntry, 'sequenceNumber'>, editedEntry: Entry | null): LedgerEntry {
  return { ...values, sequenceNumber: editedEntry?.sequenceNumber ?? Number.MAX_SAFE_INTEGER };
}

/** Returns the change in the running balance at `position`, or in the final balance without one. */
function getBalanceDifference({ savedEntry, draftEntry }: LedgerChange, position?: LedgerPosition): number {
  const getEffect = (entry: LedgerEntry | null): number =>
    entry && (!position || comparePositions(entry, position) <= 0) ? getSignedAmount(entry) : 0;
  return getEffect(draftEntry) - getEffect(savedEntry);
}

export function getResultingBalance(change: LedgerChange): number {
  return sumAmounts([change.account.balance, getBalanceDifference(change)]);
}

/** Returns the lowest of `savedBalances` that `change` lowers to a negative value, with that value. */
export function findNegativeBalance(change: LedgerChange, savedBalances: RunningBalance[]): RunningBalance | undefined {
  return savedBalances
    .flatMap((saved) => {
      const balance = sumAmounts([saved.balance, getBalanceDifference(change, saved)]);
      return balance < 0 && balance < saved.balance ? [{ ...saved, balance }] : [];
    })
    .sort((left, right) => left.balance - right.balance)[0];
}
