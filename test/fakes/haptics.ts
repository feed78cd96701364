import type { HapticFeedback } from '@/src/services/haptics';

export function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, playFeedback: (feedback: HapticFeedback) => void playedFeedback.push(feedback) };
}
