import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
