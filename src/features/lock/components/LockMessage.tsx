import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/ui/AppText';
import { spacing } from '@/src/theme/tokens';

import { LockEmblem } from './LockEmblem';

interface LockMessageProps extends PropsWithChildren {
  title: string;
  paragraphs: string[];
}

/** An explanation in place of the keypad, with its buttons as children. */
export function LockMessage({ title, paragraphs, children }: LockMessageProps): ReactNode {
  return (
    <>
      <View style={styles.message}>
        <LockEmblem />
        <AppText role="heading" variant="title" color="onBrand" align="center">
          {title}
        </AppText>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} color="onBrandSecondary" align="center">
            {paragraph}
          </AppText>
        ))}
      </View>
      <View style={styles.actions}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  actions: { gap: spacing.md, paddingBottom: spacing.sm },
});
