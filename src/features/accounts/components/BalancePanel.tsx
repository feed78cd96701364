import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccountSummary } from '@/src/data/repositories/ledger';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { AppText } from '@/src/shared/ui/AppText';
import { MainFigure } from '@/src/shared/ui/MainFigure';
import { Money } from '@/src/shared/ui/Money';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { contentColumn, radii, sizes, spacing } from '@/src/theme/tokens';

import { AccountButtons } from './AccountButtons';

/** As a list header, the panel extends this far upwards, to fill the gap that an iOS overscroll opens. */
const OVERSCROLL_HEIGHT = 600;

interface BalancePanelProps {
  summary: AccountSummary;
  isListHeader: boolean;
  onUnarchive(): void;
}

/** An account's balance, this month's deposits and withdrawals, and its main actions. */
export function BalancePanel({ summary, isListHeader, onUnarchive }: BalancePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { formatFigure } = useMoneyFormatter();
  const { type, balance, currency, archived } = summary.account;
  const captionParts = [
    t(`accounts.types.${type}`),
    archived ? t('common.archived') : null,
    type === 'sarafi' && balance < 0 ? t('accounts.youOwe') : t('accounts.detail.balance'),
  ];

  return (
    <View style={isListHeader && styles.listHeader}>
      <View style={styles.panel}>
        <View accessible>
          <AppText variant="label" color="onBrandSecondary">
            {joinCaptionParts(captionParts, language)}
          </AppText>
          <MainFigure
            figure={formatFigure(balance, currency)}
            unit={getCurrencyUnit(currency, language)}
            color={balance < 0 ? 'onBrandNegative' : 'onBrand'}
            unitColor="onBrandSecondary"
          />
          <MonthTotals summary={summary} />
        </View>
        <AccountButtons account={summary.account} onUnarchive={onUnarchive} />
      </View>
    </View>
  );
}

function MonthTotals({ summary }: { summary: AccountSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account, monthDeposits, monthWithdrawals } = summary;
  const hasEntries = monthDeposits > 0 || monthWithdrawals > 0;
  const moneyProps = { currency: account.currency, variant: 'label', showUnit: false, showPlusSign: true } as const;

  return (
    <View style={styles.monthTotals}>
      <AppText variant="caption" color="onBrandSecondary">
        {hasEntries ? t('accounts.detail.thisMonth') : t('accounts.detail.noEntriesThisMonth')}
      </AppText>
      {monthDeposits > 0 && <Money {...moneyProps} amount={monthDeposits} color="accent" />}
      {monthWithdrawals > 0 && <Money {...moneyProps} amount={-monthWithdrawals} color="onBrand" />}
    </View>
  );
}

/** The panel's skeleton. It has the panel's height, so the ledger does not move when the account has loaded. */
export function BalancePanelPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={[styles.placeholder, styles.figurePlaceholder]} />
      <View style={styles.placeholder} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  listHeader: {
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
    backgroundColor: colors.brandSurface,
  },
  panel: { ...contentColumn, gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  monthTotals: { minHeight: 20, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  placeholder: { height: sizes.control, borderRadius: radii.button, backgroundColor: colors.brandOverlay },
  figurePlaceholder: { width: '55%', marginVertical: spacing.xl },
}));
