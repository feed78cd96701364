import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { LedgerIllustration } from './LedgerIllustration';

interface MessageStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
}

/** An empty, no-match or error state: a picture, a sentence, and its action buttons as children. */
export function MessageState({ icon, title, message, isError = false, children }: MessageStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <LedgerIllustration icon={icon} isError={isError} />
      <View style={styles.group}>
        <AppText role="heading" variant="title" align="center">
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
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
  },
  group: { gap: spacing.sm },
});
