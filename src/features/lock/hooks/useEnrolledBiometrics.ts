import { useState } from 'react';

import { useServices } from '@/src/providers/ServicesContext';
import type { BiometricKind } from '@/src/services/biometrics';

import { useForegroundEffect } from './useForegroundEffect';

/** Returns null until the app is active. It reads again on each return, since the phone's settings may have changed. */
export function useEnrolledBiometrics(): BiometricKind | null {
  const { biometrics } = useServices();
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useForegroundEffect(() => void biometrics.getEnrolledKind().then(setKind));
  return kind;
}
