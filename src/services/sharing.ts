/** A file that the app has handed to another app. */
export interface SharedFile {
  sharedAt: Date;
  /** The size in bytes. */
  size: number;
  delete(): Promise<void>;
}

export interface Sharing {
  /**
   * Moves `fileName` out of the temporary directory, to a path that no later file replaces, and opens the share sheet
   * for it. It resolves alike when shared or cancelled, and the receiving app may read the file long afterwards.
   */
  shareFile(fileName: string, mimeType: string): Promise<void>;
  /** Returns the shared files that still exist, in the order in which they were shared. */
  listSharedFiles(): Promise<SharedFile[]>;
}
