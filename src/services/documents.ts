export interface Documents {
  /** Copies a file that the user picks to `fileName` in the temporary directory. Returns false if cancelled. */
  importFile(fileName: string): Promise<boolean>;
}
