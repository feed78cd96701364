import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteRange, FileDirectory, FileStore } from '../fileStore';

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * A handle writes every byte or throws. On a full disk `File.write` does neither: Android ignores a short write, and
 * iOS appends through a call that raises an Objective-C exception.
 */
function writeThroughHandle(file: File, mode: FileMode, bytes: Uint8Array): void {
  if (!file.exists) file.create();
  const handle = file.open(mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function appendToLocalFile(file: File, bytes: Uint8Array): void {
  writeThroughHandle(file, FileMode.Append, bytes);
}

function createFileDirectory(root: 'document' | 'cache', directoryName: string): FileDirectory {
  // The system may delete the cache directory while the app runs, so each use recreates it.
  function ensureDirectory(): Directory {
    const directory = new Directory(Paths[root], directoryName);
    if (!directory.exists) directory.create({ intermediates: true });
    return directory;
  }
  const getFile = (fileName: string): File => new File(ensureDirectory(), fileName);

  return {
    getUri: (fileName) => getFile(fileName).uri,
    listFileNames: async () =>
      ensureDirectory()
        .list()
        .map((file) => file.name),
    async getSize(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : null;
    },
    read: async (fileName, range) => (range ? readRange(getFile(fileName), range) : getFile(fileName).bytes()),
    write: async (fileName, bytes) => writeThroughHandle(getFile(fileName), FileMode.Truncate, bytes),
    append: async (fileName, bytes) => appendToLocalFile(getFile(fileName), bytes),
    rename: async (fileName, newFileName) => getFile(fileName).move(getFile(newFileName), { overwrite: true }),
    async delete(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}

export const expoFileStore: FileStore = {
  photos: createFileDirectory('document', 'photos'),
  temporary: createFileDirectory('cache', 'temporary'),
  getFreeSpace: async () => Paths.availableDiskSpace ?? null,
};
