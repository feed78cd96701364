import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { browserLocale } from './services/deviceLocale';

/** react-native-web resolves start and end styles from the nearest `dir` prop, which React Native's types lack. */
export function DirectionContainer({ children }: PropsWithChildren): ReactNode {
  const webProps = { dir: browserLocale.getLayoutDirection() };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
