import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '../haptics';

/** On Android, `selectionAsync` runs the vibrator for 50 ms or more, instead of playing the system's key feedback. */
function playSelection(): Promise<void> {
  return Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap) : selectionAsync();
}

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: playSelection,
};

export const expoHaptics: Haptics = {
  // A missing vibrator must not fail the action that the feedback accompanies.
  playFeedback: (feedback) => void Promise.allSettled([FEEDBACK_PLAYERS[feedback]()]),
};
