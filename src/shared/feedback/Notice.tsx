import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { useLiveAnnouncement } from '../hooks/useLiveAnnouncement';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const APPEARANCES = {
  info: { icon: 'information-outline', foreground: 'secondaryText', background: 'primaryTint' },
  warning: { icon: 'alert-outline', foreground: 'warning', background: 'warningTint' },
} as const;

/** An inline message that blocks nothing. */
export function Notice({ kind, message }: { kind: keyof typeof APPEARANCES; message: string }): ReactNode {
  const colors = useColors();
  const { icon, foreground, background } = APPEARANCES[kind];
  useLiveAnnouncement(message);

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
});
