import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { Notice } from '@/src/shared/feedback/Notice';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { formatDate } from '@/src/shared/lib/dateFormat';
import type { IsoDate } from '@/src/shared/lib/isoDate';
import { useLanguage } from '@/src/stores/language';

interface BalanceNoticesProps {
  account: AccountWithBalance;
  /** The account's balance if the form were saved now. */
  resultingBalance: number;
  /** The date of the entry that saving writes to the account, or null if it writes none. */
  date: IsoDate | null;
  /** Names the account in the negative-balance warning, for a form that changes several accounts. */
  showAccountName?: boolean;
}

/** Says what saving an entry, a transfer or a paid expense does to `account`. */
export function BalanceNotices({ account, resultingBalance, date, showAccountName }: BalanceNoticesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useMoneyFormatter();
  const newlyNegativeKey = showAccountName ? 'entries.namedNegativeWarning' : 'entries.negativeWarning';
  const warningKey = account.balance < 0 ? 'entries.alreadyNegativeWarning' : newlyNegativeKey;
  return (
    <>
      {resultingBalance < 0 && resultingBalance < account.balance && (
        <Notice kind="warning" message={t(warningKey, { name: account.name })} />
      )}
      {date !== null && date < account.openingDate && (
        <Notice
          kind="info"
          message={t('entries.openingDateNotice', {
            name: account.name,
            openingDate: formatDate(account.openingDate, language),
            balance: formatMoney(resultingBalance, account.currency),
          })}
        />
      )}
    </>
  );
}
