import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

import { StarPattern } from './StarPattern';

/** The deep green card at the top of a screen. */
export function BrandCard({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <StarPattern size={230} style={styles.pattern} />
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { overflow: 'hidden', padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.brandSurface },
  pattern: { top: -24, end: -44 },
}));
