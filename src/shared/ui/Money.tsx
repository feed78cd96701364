import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import { useLanguage } from '@/src/stores/language';
import type { ColorName } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';
import { getFontScaleLimit, MAX_SCALED_FONT_SIZE, type TextVariant } from '@/src/theme/typography';

import { useMoneyFormatter } from '../hooks/useMoneyFormatter';
import { getFittingFontSize } from '../lib/figureWidth';
import { getCurrencyUnit } from '../lib/recordNames';
import { AppText } from './AppText';

/** A row's width beside its icon on the narrowest phone. Text scaling stops there, or a figure would wrap. */
const MAX_SCALED_FIGURE_WIDTH = 190;

interface MoneyProps {
  /** Minor units. */
  amount: number;
  currency: Currency;
  variant?: TextVariant;
  color?: ColorName;
  showUnit?: boolean;
  showPlusSign?: boolean;
}

/** Red is for a negative balance. Money out is not red. */
export function getBalanceTextColor(balance: number, defaultColor: ColorName = 'text'): ColorName {
  return balance < 0 ? 'negative' : defaultColor;
}

/** An amount followed by its lighter unit. */
export function Money({
  amount,
  currency,
  variant = 'bodyBold',
  color = 'text',
  showUnit = true,
  showPlusSign,
}: MoneyProps): ReactNode {
  const language = useLanguage();
  const { formatFigure } = useMoneyFormatter();
  const figure = formatFigure(amount, currency, { showPlusSign });
  const maxFontSize = getFittingFontSize(figure, MAX_SCALED_FIGURE_WIDTH, MAX_SCALED_FONT_SIZE);
  const fontScaleLimit = getFontScaleLimit(variant, maxFontSize);
  return (
    <View style={styles.row}>
      <AppText variant={variant} color={color} maxFontSizeMultiplier={fontScaleLimit} style={styles.figure}>
        {figure}
      </AppText>
      {showUnit && (
        <AppText
          variant="caption"
          color={color === 'text' ? 'secondaryText' : color}
          maxFontSizeMultiplier={fontScaleLimit}
        >
          {getCurrencyUnit(currency, language)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  figure: { maxWidth: '100%' },
});
