import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from '../biometrics';

export const expoBiometrics: Biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
};
