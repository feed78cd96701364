import { StyleSheet } from 'react-native';

import { COLORS, type Colors } from './colors';
import { useActiveColorScheme } from './useColors';

/** Returns a hook that gives the style sheet of the active colour scheme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
