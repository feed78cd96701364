import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useLockStatus } from '@/src/stores/lock';

/** A message that changes with every key is announced only after the last one. */
export const ANNOUNCEMENT_DEBOUNCE_MS = 500;

/**
 * The iOS counterpart of `aria-live`, which only Android implements. It announces each new `message` once, and waits
 * while the lock or another screen covers it. Pass null while no message is shown.
 */
export function useLiveAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const isVisible = useLockStatus() === 'unlocked' && isFocused;
  const announcedMessage = useRef<string>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !isVisible || message === announcedMessage.current) return;
    announcedMessage.current = null;
    if (message === null) return;

    const timer = setTimeout(() => {
      announcedMessage.current = message;
      // Without `queue`, each of a form's errors would interrupt the previous one.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isVisible, message]);
}
