import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
});
