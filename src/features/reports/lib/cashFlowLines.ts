import type { TFunction } from 'i18next';

import type { CashFlow } from '@/src/data/repositories/report';

export interface AmountLine {
  label: string;
  /** Minor units. */
  amount: number;
}

/** A column that adds up: `opening` plus the signed `changes` is `closing`. */
export interface BalanceLines {
  opening: AmountLine;
  changes: AmountLine[];
  closing: AmountLine;
  /** Amounts that explain the column, and are not part of its sum. */
  footnotes?: AmountLine[];
}

/** Returns the column of the Reports screen and its PDF. Net transfers and footnotes appear only when non-zero. */
export function buildCashFlowLines(cashFlow: CashFlow, t: TFunction): Required<BalanceLines> {
  const buildLine = (key: keyof CashFlow, sign = 1): AmountLine => ({
    label: t(`reports.figures.${key}`),
    amount: sign * cashFlow[key],
  });
  const buildNonZeroLines = (keys: (keyof CashFlow)[]): AmountLine[] =>
    keys.filter((key) => cashFlow[key] !== 0).map((key) => buildLine(key));

  return {
    opening: buildLine('openingBalance'),
    changes: [
      buildLine('deposits'),
      buildLine('paidExpenses', -1),
      buildLine('otherWithdrawals', -1),
      ...buildNonZeroLines(['netTransfers']),
    ],
    closing: buildLine('closingBalance'),
    footnotes: buildNonZeroLines(['archivedBalance', 'newAccountBalance', 'unlinkedExpenses']),
  };
}
