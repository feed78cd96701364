import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

const useBottomBarStore = create(() => ({ height: 0 }));

/** Returns the height of the focused screen's tab bar or footer, without the safe-area inset, or 0 if it has none. */
export function useBottomBarHeight(): number {
  return useBottomBarStore((state) => state.height);
}

/** Returns the `onLayout` handler of a tab bar or footer. `overhang` is how far its content rises above it. */
export function useBottomBarLayout(overhang = 0): (event: LayoutChangeEvent) => void {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    useBottomBarStore.setState({ height });
    return () => useBottomBarStore.setState({ height: 0 });
  }, [isFocused, height]);

  return (event) => setHeight(event.nativeEvent.layout.height + overhang);
}
