import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { toast } from 'sonner-native';

import { runWhenUnlocked } from '@/src/stores/lock';
import { defineStyles } from '@/src/theme/defineStyles';
import { contentColumn, radii, spacing } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type ToastKind = 'success' | 'error';

const DURATIONS_MS: Record<ToastKind, number> = { success: 2000, error: 5000 };

/** Under the lock, the toast waits: a screen reader must not read it out, and the user must not miss it. */
export function showToast(kind: ToastKind, message: string): void {
  runWhenUnlocked(() => {
    toast.custom(<ToastMessage kind={kind} message={message} />, { duration: DURATIONS_MS[kind] });
    AccessibilityInfo.announceForAccessibility(message);
  });
}

function ToastMessage({ kind, message }: { kind: ToastKind; message: string }): ReactNode {
  const styles = useStyles();
  const color = kind === 'success' ? 'background' : 'onNegative';
  return (
    <View style={styles.column}>
      <View role="alert" style={[styles.toast, styles[kind]]}>
        <Icon name={kind === 'success' ? 'check-circle' : 'alert-circle'} color={color} />
        <AppText variant="label" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  // What lies under a toast must stay usable. The absolute position leaves the library's gesture view without an area.
  column: { ...contentColumn, position: 'absolute', bottom: 0, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  // In the accent colour, a toast would look like the button under it.
  success: { backgroundColor: colors.text },
  error: { backgroundColor: colors.negative },
  message: { flexShrink: 1 },
}));
