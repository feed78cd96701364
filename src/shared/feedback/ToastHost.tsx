import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { durations, spacing } from '@/src/theme/tokens';

import { useBottomBarHeight } from '../layout/bottomBar';

const TOAST_ANIMATION = { enter: FadeInDown.duration(durations.medium), exit: FadeOut.duration(durations.short) };

/** Draws toasts above the focused screen's tab bar or footer, which itself stands on the home bar or the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + useBottomBarHeight();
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
