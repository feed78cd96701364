import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Sets the icon colour of the status bar and of Android's navigation bar. The last one mounted takes effect. */
export function SystemBars({ style }: { style: 'light' | 'dark' }): ReactNode {
  return (
    <>
      <StatusBar style={style} />
      <NavigationBar style={style} />
    </>
  );
}
