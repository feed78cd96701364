import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const expoHaptics: Haptics = {
  // A missing vibrator must not fail the action that the feedback accompanies.
  playFeedback: (feedback) => void Promise.allSettled([FEEDBACK_PLAYERS[feedback]()]),
};
