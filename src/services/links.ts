export interface Links {
  /** Hands `url` to the app that handles its scheme. Returns false if none does. */
  openUrl(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
