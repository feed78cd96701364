import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LockGate } from '@/src/features/lock/components/LockGate';
import { OverlayHost } from '@/src/shared/feedback/OverlayHost';
import { RootDoubleTapGuard } from '@/src/shared/ui/DoubleTapGuard';
import { useColors } from '@/src/theme/useColors';

export function RootNavigator(): ReactNode {
  const colors = useColors();
  return (
    <KeyboardProvider>
      <LockGate>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
          <RootDoubleTapGuard />
        </OverlayHost>
      </LockGate>
    </KeyboardProvider>
  );
}
