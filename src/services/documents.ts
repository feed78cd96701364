export interface PickedFile {
  /** The size in bytes, or null if the file's provider does not report it. */
  size: number | null;
  /** Copies the file to `fileName` in the temporary directory. Rejects if the copy is incomplete. */
  importFile(fileName: string): Promise<void>;
}

export interface PickedDirectory {
  /**
   * Copies `fileName` from the temporary directory and verifies its size. It never replaces an existing file.
   * If the copy fails, or `reportProgress` rejects, the partial file is deleted. A kill leaves the partial file, and on
   * Android it is then named `fileName`.
   */
  saveFile(fileName: string, reportProgress: (fraction: number) => Promise<void>): Promise<void>;
}

/** The user's own files, outside the app. Each picker resolves to null if it is cancelled. */
export interface Documents {
  pickFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<PickedDirectory | null>;
}

/** With any other type, Android appends that type's extension to the file name. */
export const BINARY_MIME_TYPE = 'application/octet-stream';
