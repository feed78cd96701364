export interface PhotoPicker {
  /** Returns true if the user grants camera access. */
  requestCameraPermission(): Promise<boolean>;
}
