import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
