export interface ScreenPrivacy {
  /** Hides or shows the app's content in the app switcher. On Android, hiding it also blocks screenshots. */
  setProtected(isProtected: boolean): void;
}
