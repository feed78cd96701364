import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { StarPattern } from '@/src/shared/ui/StarPattern';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, spacing } from '@/src/theme/tokens';

/** The deep green card at the top of the Dashboard. */
export function BrandCard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <StarPattern size={230} style={styles.pattern} />
      <AppText role="heading" variant="label" color="onBrandSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    overflow: 'hidden',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.brandSurface,
  },
  pattern: { top: -24, end: -44 },
}));
