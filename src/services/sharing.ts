export interface Sharing {
  /** Opens the share sheet for a file of the temporary directory. It resolves alike when shared or cancelled. */
  shareFile(fileName: string, mimeType: string): Promise<void>;
}
