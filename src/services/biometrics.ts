export interface Biometrics {
  /** Weak biometrics do not count. */
  isEnrolled(): Promise<boolean>;
}
