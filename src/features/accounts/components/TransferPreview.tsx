import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findTypedAmount } from '@/src/shared/forms/amountTextField';
import { useLiveAnnouncement } from '@/src/shared/hooks/useLiveAnnouncement';
import { formatDecimal } from '@/src/shared/lib/digits';
import { getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { AppText } from '@/src/shared/ui/AppText';
import { useLanguage } from '@/src/stores/language';

import type { TransferFormSource, TransferFormState } from '../hooks/useTransferForm';
import { type CurrencyAmount, getImpliedRate } from '../lib/exchangeRate';
import { isExchange, listLedgerChanges } from '../lib/transferSides';
import { BalanceNotices } from './BalanceNotices';
import { FutureDateNotice } from './FutureDateNotice';

interface TransferPreviewProps {
  control: TransferFormState['form']['control'];
  source: TransferFormSource;
}

/** The live rate of an exchange, and the notices of every account that saving would change. */
export function TransferPreview({ control, source: { transfer, accounts } }: TransferPreviewProps): ReactNode {
  const [sourceAccount, destinationAccount, sourceText, destinationText, date] = useWatch({
    control,
    name: ['sourceAccount', 'destinationAccount', 'sourceAmount', 'destinationAmount', 'date'],
  });
  const hasTwoAmounts = isExchange({ sourceAccount, destinationAccount });
  const draft = {
    sourceAccountId: sourceAccount.id,
    destinationAccountId: destinationAccount.id,
    sourceAmount: findTypedAmount(sourceText, sourceAccount.currency) ?? 0,
    destinationAmount: findTypedAmount(hasTwoAmounts ? destinationText : sourceText, destinationAccount.currency) ?? 0,
    date,
  };

  return (
    <>
      {hasTwoAmounts && (
        <ImpliedRate
          sent={{ amount: draft.sourceAmount, currency: sourceAccount.currency }}
          received={{ amount: draft.destinationAmount, currency: destinationAccount.currency }}
        />
      )}
      {listLedgerChanges(accounts, transfer, draft).map((change) => (
        <BalanceNotices key={change.account.id} change={change} showAccountName />
      ))}
      <FutureDateNotice date={date} />
    </>
  );
}

function ImpliedRate({ sent, received }: { sent: CurrencyAmount; received: CurrencyAmount }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const impliedRate = sent.amount > 0 && received.amount > 0 ? getImpliedRate(sent, received) : null;
  const rateText =
    impliedRate &&
    t('transfers.rate', {
      baseUnit: getCurrencyUnit(impliedRate.baseCurrency, language),
      quoteUnit: getCurrencyUnit(impliedRate.quoteCurrency, language),
      rate: formatDecimal(impliedRate.rate, language),
    });
  useLiveAnnouncement(rateText);
  return (
    <AppText aria-live="polite" variant="label" color="secondaryText" align="center">
      {rateText ?? t('transfers.rateHint')}
    </AppText>
  );
}
