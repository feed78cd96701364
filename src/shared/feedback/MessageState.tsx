import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { LedgerIllustration } from './LedgerIllustration';

/** In a shorter window, the full picture would push the action out of view. The limit grows with the text size. */
const MIN_FULL_SIZE_HEIGHT = 660;

interface MessageStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Makes the state smaller, for a position under other content. */
  isInline?: boolean;
}

/** An empty, no-match or error state: a picture, a sentence, and its action buttons as children. */
export function MessageState({
  icon,
  title,
  message,
  isError = false,
  isInline = false,
  children,
}: MessageStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = isInline || height < MIN_FULL_SIZE_HEIGHT * fontScale;
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <LedgerIllustration icon={icon} isError={isError} isCompact={isCompact} />
      <View style={styles.group}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.group}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
  },
  compactState: { gap: spacing.md },
  group: { gap: spacing.sm },
});
