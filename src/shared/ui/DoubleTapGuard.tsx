import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Covers its parent briefly after mounting, so that the second tap of a double tap presses nothing there. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  );
}

const useRootGuardStore = create(() => ({ activationCount: 0 }));

/** Guards the whole app, for a press that closes its screen and uncovers another. */
export function activateRootDoubleTapGuard(): void {
  useRootGuardStore.setState(({ activationCount }) => ({ activationCount: activationCount + 1 }));
}

export function RootDoubleTapGuard(): ReactNode {
  const activationCount = useRootGuardStore((state) => state.activationCount);
  return activationCount > 0 && <DoubleTapGuard key={activationCount} />;
}
