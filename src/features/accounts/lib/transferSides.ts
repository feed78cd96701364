import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import type { Transfer, TransferInput } from '@/src/data/repositories/transfers';
import { convertToDecimalText } from '@/src/shared/lib/money';

import { buildDraftEntry, type LedgerChange } from './ledgerChange';

export const TRANSFER_SIDES = ['source', 'destination'] as const;

export type TransferSide = (typeof TRANSFER_SIDES)[number];

/** The two different accounts of a transfer form, and their amounts as typed. */
export interface TransferSides {
  sourceAccount: AccountWithBalance;
  destinationAccount: AccountWithBalance;
  sourceAmount: string;
  /** Used only between currencies. In one currency, `sourceAmount` applies to both sides. */
  destinationAmount: string;
}

export function isExchange({
  sourceAccount,
  destinationAccount,
}: Pick<TransferSides, 'sourceAccount' | 'destinationAccount'>): boolean {
  return sourceAccount.currencyCode !== destinationAccount.currencyCode;
}

/** Returns the sides of a new transfer, preferring one currency, or null for fewer than two `accounts`. */
export function findDefaultSides(
  accounts: AccountWithBalance[],
  sourceAccountId: string | undefined,
): TransferSides | null {
  const sourceAccount = accounts.find(({ id }) => id === sourceAccountId) ?? accounts[0];
  const otherAccounts = accounts.filter((account) => account !== sourceAccount);
  const destinationAccount =
    otherAccounts.find(({ currencyCode }) => currencyCode === sourceAccount?.currencyCode) ?? otherAccounts[0];
  if (!sourceAccount || !destinationAccount) return null;
  return { sourceAccount, destinationAccount, sourceAmount: '', destinationAmount: '' };
}

export function getAccountById(accounts: AccountWithBalance[], accountId: string): AccountWithBalance {
  const account = accounts.find(({ id }) => id === accountId);
  if (!account) throw new RangeError(`accounts must contain accountId=${accountId}`);
  return account;
}

export function getSavedSides(accounts: AccountWithBalance[], transfer: Transfer): TransferSides {
  const sourceAccount = getAccountById(accounts, transfer.sourceAccountId);
  const destinationAccount = getAccountById(accounts, transfer.destinationAccountId);
  return {
    sourceAccount,
    destinationAccount,
    sourceAmount: convertToDecimalText(transfer.sourceAmount, sourceAccount.currency.decimals),
    destinationAmount: isExchange({ sourceAccount, destinationAccount })
      ? convertToDecimalText(transfer.destinationAmount, destinationAccount.currency.decimals)
      : '',
  };
}

/** Reverses the direction. Between currencies, each amount moves with its account. */
export function swapSides(sides: TransferSides): TransferSides {
  const { sourceAccount, destinationAccount, sourceAmount, destinationAmount } = sides;
  const swappedAccounts = { sourceAccount: destinationAccount, destinationAccount: sourceAccount };
  return isExchange(sides)
    ? { ...swappedAccounts, sourceAmount: destinationAmount, destinationAmount: sourceAmount }
    : { ...swappedAccounts, sourceAmount, destinationAmount };
}

/**
 * Puts `account` on `side`. If the other side held it, the direction is reversed.
 * The destination amount is cleared when either currency changes, since it belonged to the previous pair.
 */
export function replaceAccount(sides: TransferSides, side: TransferSide, account: AccountWithBalance): TransferSides {
  const otherSide = side === 'source' ? 'destination' : 'source';
  if (sides[`${otherSide}Account`].id === account.id) return swapSides(sides);

  const nextSides = { ...sides };
  nextSides[`${side}Account`] = account;
  if (sides[`${side}Account`].currencyCode !== account.currencyCode) nextSides.destinationAmount = '';
  return nextSides;
}

/** Returns what saving `draft` over `savedTransfer` does to each of `accounts` that either of them uses. */
export function listLedgerChanges(
  accounts: AccountWithBalance[],
  savedTransfer: Transfer | null,
  draft: Omit<TransferInput, 'note'>,
): LedgerChange[] {
  const { withdrawal = null, deposit = null } = savedTransfer?.entries ?? {};
  const { sourceAccountId, destinationAccountId, sourceAmount, destinationAmount, date } = draft;
  const draftEntriesByAccountId = {
    [sourceAccountId]: buildDraftEntry({ kind: 'withdrawal', amount: sourceAmount, date }, withdrawal),
    [destinationAccountId]: buildDraftEntry({ kind: 'deposit', amount: destinationAmount, date }, deposit),
  };
  return accounts
    .map((account) => ({
      account,
      savedEntry: [withdrawal, deposit].find((entry) => entry?.accountId === account.id) ?? null,
      draftEntry: draftEntriesByAccountId[account.id] ?? null,
    }))
    .filter(({ savedEntry, draftEntry }) => savedEntry !== null || draftEntry !== null);
}
