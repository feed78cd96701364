import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Below this title width, the trailing content moves to its own line, so that an amount is never cut off. */
const MIN_TITLE_WIDTH = 80;

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stacked at the end edge: an amount and its caption, a value, or a toggle. */
  trailing?: ReactNode;
  showChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  showChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const lineCount = Math.ceil(2 * fontScale);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="bodyBold" numberOfLines={lineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={lineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {showChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} style={styles.row} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // Yoga ignores the basis of a row's only flexible child if it also shrinks, and then never wraps the row.
  titles: { flexGrow: 1, maxWidth: '100%' },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
});
