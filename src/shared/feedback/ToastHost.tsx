import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown, FadeOut, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { durations, spacing } from '@/src/theme/tokens';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useBottomBarHeight } from '../layout/bottomBar';
import { useOpenSheetHeight } from './Sheet';

const TOAST_ANIMATION = { enter: FadeInDown.duration(durations.medium), exit: FadeOut.duration(durations.short) };

/** The space that a two-line toast needs under the status bar. */
const MIN_TOP_SPACE = 88;

/** Returns the height of the open sheet, or else of the tab bar or footer and the home bar or keyboard under it. */
function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const maxOffset = useWindowDimensions().height - insets.top - MIN_TOP_SPACE;
  const keyboardHeight = useKeyboardHeight();
  const barOffset = Math.max(insets.bottom, keyboardHeight) + useBottomBarHeight();
  const sheetHeight = useOpenSheetHeight();
  return Math.min(sheetHeight > 0 ? sheetHeight : barOffset, maxOffset);
}

/** Draws toasts above the controls at the bottom of the window. */
export function ToastHost(): ReactNode {
  const bottomOffset = useBottomOffset();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-bottomOffset, { duration: durations.short }) }],
  }));

  return (
    <Animated.View testID="toast-host" style={[styles.host, offsetStyle]}>
      <Toaster
        position="bottom-center"
        offset={spacing.md}
        visibleToasts={1}
        animation={TOAST_ANIMATION}
        fullWindowOverlay={false}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
