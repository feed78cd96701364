import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';

import { durations } from '@/src/theme/tokens';

import { ConfirmationSheet } from './ConfirmationSheet';
import { useIsAnySheetOpen } from './Sheet';

const TOAST_ANIMATION = { enter: FadeInUp.duration(durations.medium), exit: FadeOutUp.duration(durations.short) };

/** Draws sheets and toasts above `children`. Neither uses a native window, so a sibling view can cover both. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isAnySheetOpen = useIsAnySheetOpen();
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View collapsable={false} aria-hidden={isAnySheetOpen} style={styles.content}>
        {children}
      </View>
      <ConfirmationSheet />
      <PortalHost name="root" />
      <View style={styles.toasts}>
        <Toaster position="top-center" visibleToasts={1} animation={TOAST_ANIMATION} fullWindowOverlay={false} />
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // A toast lies over the header, whose buttons must stay usable.
  toasts: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
