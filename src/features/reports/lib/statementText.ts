// The wording that a statement's preview and its PDF share.
import type { Statement } from '@/src/data/repositories/statement';
import { type DateLabelContext, formatDate } from '@/src/shared/lib/dateFormat';
import { formatAmount } from '@/src/shared/lib/money';

import { formatCurrencyLabel } from './currencyLabel';
import type { PartPosition } from './parts';

/** Formats the account's type and currency as `Cash box · Afghani (AFN)`. */
export function formatAccountCaption({ account, currency }: Statement, context: DateLabelContext): string {
  const { t } = context;
  return t('reports.statement.accountCaption', {
    type: t(`accounts.types.${account.type}`),
    currency: formatCurrencyLabel(currency, context),
  });
}

/** Only the first part has the opening balance and only the last has the closing one. Others carry it forward. */
export function getBalanceLabels(
  { number, total }: PartPosition,
  { t }: DateLabelContext,
): { opening: string; closing: string } {
  return {
    opening: t(number === 1 ? 'reports.figures.openingBalance' : 'reports.figures.broughtForward'),
    closing: t(number === total ? 'reports.figures.closingBalance' : 'reports.figures.carriedForward'),
  };
}

/** Returns a sentence on when the account was opened, or null unless the range starts before that day. */
export function getOpeningNote(
  { account, currency, range }: Statement,
  { language, t }: DateLabelContext,
): string | null {
  if (range !== null && range.start >= account.openingDate) return null;
  return t('reports.statement.openedOn', {
    date: formatDate(account.openingDate, language),
    balance: formatAmount(account.openingBalance, currency.decimals, language),
  });
}
