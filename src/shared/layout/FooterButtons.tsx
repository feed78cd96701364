import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

/** A footer's main button, given as children, after an optional lesser one. They stack when one line is too narrow. */
export function FooterButtons({
  secondaryButton,
  children,
}: PropsWithChildren<{ secondaryButton?: ReactNode }>): ReactNode {
  return (
    <View style={styles.row}>
      {secondaryButton ? <View style={styles.secondary}>{secondaryButton}</View> : null}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 4, maxWidth: '100%' },
});
