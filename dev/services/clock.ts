import { type Clock, systemClock } from '@/src/services/clock';

import { failIfSimulated } from '../simulation';

/** The app reads the clock while it renders, so a failure here reaches the crash screen. */
export const browserClock: Clock = {
  getCurrentTime() {
    failIfSimulated('renderFails');
    return systemClock.getCurrentTime();
  },
};
