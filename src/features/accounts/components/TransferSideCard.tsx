import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { AmountField } from '@/src/shared/forms/AmountField';
import { findTypedAmount } from '@/src/shared/forms/amountTextField';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { Card } from '@/src/shared/ui/Card';
import { MainFigure } from '@/src/shared/ui/MainFigure';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { spacing } from '@/src/theme/tokens';

import type { TransferFormState } from '../hooks/useTransferForm';
import type { TransferSide } from '../lib/transferSides';
import { TransferAccountPicker } from './TransferAccountPicker';

/** Longer amount text gets a wider column, which wraps to its own line on a phone. */
const MAX_SHORT_AMOUNT_LENGTH = 7;

interface TransferSideCardProps {
  control: TransferFormState['form']['control'];
  side: TransferSide;
  accounts: AccountWithBalance[];
  /** If false, the card repeats the source amount. */
  isAmountEditable: boolean;
  /** True for the card whose amount the keypad edits. */
  isActive: boolean;
  onAmountFocus(): void;
  onSelectAccount(account: AccountWithBalance): void;
}

export function TransferSideCard({
  control,
  side,
  accounts,
  isAmountEditable,
  isActive,
  onAmountFocus,
  onSelectAccount,
}: TransferSideCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { formatFigure } = useMoneyFormatter();
  const account = useWatch({ control, name: `${side}Account` });
  const amountText = useWatch({ control, name: isAmountEditable ? `${side}Amount` : 'sourceAmount' });
  const { currency } = account;

  return (
    <Card style={[styles.card, isActive && styles.activeCard]}>
      <TransferAccountPicker
        label={t(`transfers.accounts.${side}`)}
        account={account}
        accounts={accounts}
        onSelect={onSelectAccount}
      />
      <View style={amountText.length > MAX_SHORT_AMOUNT_LENGTH ? styles.longAmount : styles.shortAmount}>
        {isAmountEditable ? (
          <AmountField
            control={control}
            name={`${side}Amount`}
            label={t(`transfers.amounts.${side}`)}
            currency={currency}
            isCompact
            autoFocus={side === 'source'}
            onFocus={onAmountFocus}
          />
        ) : (
          <MainFigure
            figure={formatFigure(findTypedAmount(amountText, currency) ?? 0, currency)}
            unit={getCurrencyUnit(currency, language)}
            variant="title"
            color="secondaryText"
            justify="flex-end"
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs, paddingVertical: 14 },
  activeCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  shortAmount: { flexGrow: 1, flexBasis: 124 },
  longAmount: { flexGrow: 1, flexBasis: 220 },
}));
