export type BiometricKind = 'face' | 'fingerprint';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export type ScreenLockResult = 'confirmed' | 'failed' | 'notSet';

/** The phone's own authentication. No method rejects: a system error counts as not enrolled, or as a failure. */
export interface Biometrics {
  /** Returns null if nothing is enrolled. Weak biometrics, such as a camera's face unlock, do not count. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Accepts strong biometrics only, never the phone's PIN. */
  confirmBiometrics(prompt: AuthenticationPrompt): Promise<boolean>;
  /** Accepts whatever unlocks the phone, including its PIN. */
  confirmScreenLock(prompt: AuthenticationPrompt): Promise<ScreenLockResult>;
}
