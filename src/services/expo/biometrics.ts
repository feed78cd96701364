import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Biometrics } from '../biometrics';

export const expoBiometrics: Biometrics = {
  async getEnrolledKind() {
    try {
      if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
      // Android lists the hardware, not what is enrolled. Beside a fingerprint sensor, its face unlock is usually weak.
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    } catch {
      return null;
    }
  },

  async confirmBiometrics({ title, cancelLabel }) {
    try {
      const { success } = await authenticateAsync({
        promptMessage: title,
        cancelLabel,
        // An empty label hides the second button on iOS, which would only repeat `cancelLabel`.
        fallbackLabel: '',
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
      });
      return success;
    } catch {
      return false;
    }
  },

  async confirmScreenLock({ title, cancelLabel }) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notSet';
      const { success } = await authenticateAsync({
        promptMessage: title,
        cancelLabel,
        disableDeviceFallback: false,
        // Android 9 and 10 cannot combine `strong` with the phone's PIN.
        biometricsSecurityLevel: 'weak',
      });
      return success ? 'confirmed' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
