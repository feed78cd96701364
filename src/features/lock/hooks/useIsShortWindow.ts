import { useWindowDimensions } from 'react-native';

/** Below this height, the logo and the keys shrink so that the whole keypad shows without scrolling. */
const MIN_FULL_SIZE_HEIGHT = 760;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
