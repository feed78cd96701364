import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/src/shared/layout/Screen';
import { SystemBars } from '@/src/shared/layout/SystemBars';

import { LockEmblem } from './LockEmblem';

/** What the app switcher shows in place of the books. */
export function PrivacyCover(): ReactNode {
  return (
    <Screen background="brandSurface">
      <SystemBars style="light" />
      <View style={styles.center}>
        <LockEmblem />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: 'center', overflow: 'hidden' } });
