import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { spacing } from '@/src/theme/tokens';

interface AmountRowProps extends PropsWithChildren {
  label: string;
  variant?: 'body' | 'bodyBold' | 'caption';
}

/** A label with its amount, given as children, at the end edge. A long amount moves to its own line. */
export function AmountRow({ label, variant = 'body', children }: AmountRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} color={variant === 'bodyBold' ? 'text' : 'secondaryText'} style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
});
