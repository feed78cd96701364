import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the Expense form needs with its full-size keypad. */
const MIN_REGULAR_HEIGHT = 720;

/** Returns true if the height between the system bars calls for the compact layout of a screen with a keypad. */
export function useIsShortWindow(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < MIN_REGULAR_HEIGHT;
}
