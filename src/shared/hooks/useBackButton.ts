import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { isContentHidden } from '@/src/stores/lock';

/**
 * While `isEnabled`, Android's Back calls `onPress` instead of navigating. The latest one enabled wins, except that
 * the `content` layer is skipped while the lock lies over it.
 */
export function useBackButton(isEnabled: boolean, onPress: () => void, layer: 'content' | 'lock' = 'content'): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (layer === 'content' && isContentHidden()) return false;
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, layer]);
}
