import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useStartupRecovery } from '@/src/features/photos/hooks/useStartupRecovery';
import { useSettings } from '@/src/providers/BooksContext';
import { AmountsHiddenContext } from '@/src/shared/hooks/useMoneyFormatter';

import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  const { amountsHidden } = useSettings();
  useStartupRecovery();
  return (
    <AmountsHiddenContext value={amountsHidden}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar activeRouteName={state.routes[state.index]?.name} onSelect={(name) => navigation.navigate(name)} />
        )}
      />
    </AmountsHiddenContext>
  );
}
