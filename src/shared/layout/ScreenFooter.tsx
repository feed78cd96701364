import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/src/theme/defineStyles';
import { contentColumn, radii, spacing } from '@/src/theme/tokens';

import { useBottomBarLayout } from './bottomBar';

/** The bar under a screen's content that holds its main action. It is rounded when it holds the keypad. */
export function ScreenFooter({ isRounded = false, children }: PropsWithChildren<{ isRounded?: boolean }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportLayout = useBottomBarLayout();
  return (
    <View style={[styles.footer, isRounded && styles.rounded, { paddingBottom: insets.bottom }]}>
      <View style={styles.content} onLayout={reportLayout}>
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  rounded: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  content: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
}));
