import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import { formatShare } from '../lib/percentages';
import { AppText } from './AppText';
import { Money } from './Money';
import { Touchable } from './Touchable';

/** Below this width, which grows with the system text size, the amount moves to its own line. */
const MIN_NAME_WIDTH = 110;

export interface ShareRowProps {
  name: string;
  leading: ReactNode;
  amount: number;
  /** The share of `amount` in its breakdown, from `addPercentages`. */
  percentage: number;
  currency: Currency;
  hexColor: string;
  onPress(): void;
}

/** One line of a spending breakdown: name, percentage, amount and a bar. */
export function ShareRow({ name, leading, amount, percentage, currency, hexColor, onPress }: ShareRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      {leading}
      <View style={styles.body}>
        <View style={styles.figures}>
          <View style={[styles.names, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatShare(percentage, language, t)}
            </AppText>
          </View>
          <Money amount={amount} currency={currency} showUnit={false} />
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: hexColor }]} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  body: { flex: 1, gap: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
  names: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
}));
