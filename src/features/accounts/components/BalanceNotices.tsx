import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/shared/feedback/Notice';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { useLanguage } from '@/src/stores/language';

import { useLowestBalances } from '../hooks/useLowestBalances';
import { findNegativeBalance, getResultingBalance, type LedgerChange } from '../lib/ledgerChange';

interface BalanceNoticesProps {
  change: LedgerChange;
  /** Names the account in the negative-balance warning, for a form that changes several accounts. */
  showAccountName?: boolean;
}

/** Says what saving an entry, a transfer or a paid expense does to one account. */
export function BalanceNotices({ change, showAccountName }: BalanceNoticesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useMoneyFormatter();
  const lowestBalances = useLowestBalances(change);
  const { account, draftEntry } = change;
  const { name, currency } = account;
  const resultingBalance = getResultingBalance(change);

  function getWarning(): string | null {
    if (resultingBalance < 0 && resultingBalance < account.balance) {
      if (account.balance < 0) return t('entries.alreadyNegativeWarning', { name });
      return showAccountName ? t('entries.namedNegativeWarning', { name }) : t('entries.negativeWarning');
    }
    const negativeBalance = findNegativeBalance(change, lowestBalances);
    if (!negativeBalance) return null;
    return t('entries.datedNegativeWarning', {
      name,
      balance: formatMoney(negativeBalance.balance, currency),
      date: formatDate(negativeBalance.date, language),
    });
  }

  const warning = getWarning();
  return (
    <>
      {warning !== null && <Notice kind="warning" message={warning} />}
      {draftEntry && draftEntry.date < account.openingDate && (
        <Notice
          kind="info"
          message={t('entries.openingDateNotice', {
            name,
            openingDate: formatDate(account.openingDate, language),
            balance: formatMoney(resultingBalance, currency),
          })}
        />
      )}
    </>
  );
}
