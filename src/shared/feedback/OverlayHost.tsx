import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';
import { useIsAnySheetOpen } from './Sheet';
import { ToastHost } from './ToastHost';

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
      <ToastHost />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
