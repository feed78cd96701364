import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { getCurrencyName, getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { AppText } from '@/src/shared/ui/AppText';
import { MainFigure } from '@/src/shared/ui/MainFigure';
import { Money } from '@/src/shared/ui/Money';
import { Touchable } from '@/src/shared/ui/Touchable';
import { useLanguage } from '@/src/stores/language';
import type { ColorName } from '@/src/theme/colors';
import { defineStyles } from '@/src/theme/defineStyles';
import { sizes, spacing } from '@/src/theme/tokens';

import type { CashOnHand } from '../lib/cashOnHand';
import { CashCardFrame } from './CashCardFrame';

function getTotalColor(total: number, defaultColor: ColorName = 'onBrand'): ColorName {
  return total < 0 ? 'onBrandNegative' : defaultColor;
}

/** Opens on the first currency that has an active account. */
export function CashOnHandCard({ cashByCurrency }: { cashByCurrency: CashOnHand[] }): ReactNode {
  const [selectedCode, setSelectedCode] = useState<string>();
  const selectedCash =
    cashByCurrency.find((cash) => cash.currency.code === selectedCode) ??
    cashByCurrency.find((cash) => cash.subtotals.length > 0);

  return (
    <CashCardFrame>
      {selectedCash && <SelectedCurrencyTotal cash={selectedCash} />}
      {cashByCurrency
        .filter((cash) => cash !== selectedCash)
        .map((cash) => (
          <OtherCurrencyRow key={cash.currency.code} cash={cash} onPress={() => setSelectedCode(cash.currency.code)} />
        ))}
    </CashCardFrame>
  );
}

function SelectedCurrencyTotal({ cash }: { cash: CashOnHand }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { formatFigure } = useMoneyFormatter();
  const { currency } = cash;
  return (
    <>
      <MainFigure
        figure={formatFigure(cash.total, currency)}
        unit={getCurrencyUnit(currency, language)}
        color={getTotalColor(cash.total)}
        unitColor="onBrandSecondary"
      />
      <View style={styles.subtotals}>
        {cash.subtotals.map(({ type, total }) => (
          <View key={type} accessible style={styles.subtotal}>
            <AppText variant="caption" color="onBrandSecondary">
              {t(`dashboard.subtotals.${type}`)}
            </AppText>
            <Money amount={total} currency={currency} variant="label" color={getTotalColor(total)} showUnit={false} />
          </View>
        ))}
        {cash.subtotals.length === 0 && (
          <AppText variant="caption" color="onBrandSecondary">
            {t('dashboard.noAccountInCurrency')}
          </AppText>
        )}
      </View>
    </>
  );
}

function OtherCurrencyRow({ cash, onPress }: { cash: CashOnHand; onPress(): void }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Touchable style={styles.currencyRow} onPress={onPress}>
      <AppText variant="label" color="onBrandSecondary" numberOfLines={1} style={styles.currencyName}>
        {getCurrencyName(cash.currency, language)}
      </AppText>
      <Money
        amount={cash.total}
        currency={cash.currency}
        variant="heading"
        color={getTotalColor(cash.total, 'accent')}
      />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  subtotals: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
    paddingBottom: spacing.md,
  },
  subtotal: { maxWidth: '100%' },
  currencyRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.brandOverlay,
  },
  currencyName: { flexGrow: 1, flexBasis: 80 },
}));
