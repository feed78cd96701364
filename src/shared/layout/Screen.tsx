import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

/** The root of a screen. It clears the status bar; its content or footer clears the home bar. */
export function Screen({
  background = 'background',
  children,
}: PropsWithChildren<{ background?: ColorName }>): ReactNode {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[background],
        paddingTop: top,
        paddingHorizontal: Math.max(left, right),
      }}
    >
      {children}
    </View>
  );
}
