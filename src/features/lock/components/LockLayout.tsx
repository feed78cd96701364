import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { SystemBars } from '@/src/shared/layout/SystemBars';
import { contentColumn, spacing } from '@/src/theme/tokens';

/** The frame of every passcode step. With a `title`, it has a header that closes the route. */
export function LockLayout({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Screen background="brandSurface">
      {isFocused && <SystemBars style="light" />}
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="always" contentContainerStyle={styles.page}>
        {title ? <ScreenHeader title={title} navigation="close" color="onBrand" /> : null}
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { ...contentColumn, maxWidth: 440, flexGrow: 1 },
});
