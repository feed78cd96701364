export interface ByteRange {
  offset: number;
  length: number;
}

/** A flat directory. Records store file names only, because an iOS update changes the absolute path. */
export interface FileDirectory {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(fileName: string): Promise<number | null>;
  read(fileName: string, range?: ByteRange): Promise<Uint8Array>;
  write(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  append(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Replaces a file that already has `newFileName`. */
  rename(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  delete(fileName: string): Promise<void>;
}

export interface FileStore {
  /** Receipt and vendor photos, in the document directory. */
  photos: FileDirectory;
  /** PDFs and backups that no other app has been given, in the cache directory. Start-up empties it. */
  temporary: FileDirectory;
  /** Returns the free storage in bytes, or null if the system does not report it. */
  getFreeSpace(): Promise<number | null>;
}

export async function emptyDirectory(directory: FileDirectory): Promise<void> {
  for (const fileName of await directory.listFileNames()) await directory.delete(fileName);
}
