import type { FileDirectory, FileStore } from '@/src/services/fileStore';

export interface FakeFileDirectory extends FileDirectory {
  contents: Map<string, Uint8Array>;
}

export interface FakeFileStore extends FileStore {
  photos: FakeFileDirectory;
  temporary: FakeFileDirectory;
}

export function createFakeFileDirectory(directoryUri: string): FakeFileDirectory {
  const contents = new Map<string, Uint8Array>();

  function getBytes(fileName: string): Uint8Array {
    const bytes = contents.get(fileName);
    if (!bytes) throw new Error(`fileName=${fileName} does not exist in ${directoryUri}`);
    return bytes;
  }

  return {
    contents,
    getUri: (fileName) => `${directoryUri}/${fileName}`,
    listFileNames: async () => [...contents.keys()],
    getSize: async (fileName) => contents.get(fileName)?.length ?? null,
    read: async (fileName, range) => getBytes(fileName).slice(range?.offset, range && range.offset + range.length),
    write: async (fileName, bytes) => void contents.set(fileName, new Uint8Array(bytes)),
    async append(fileName, bytes) {
      const previousBytes = contents.get(fileName) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
      joinedBytes.set(previousBytes);
      joinedBytes.set(bytes, previousBytes.length);
      contents.set(fileName, joinedBytes);
    },
    async rename(fileName, newFileName) {
      contents.set(newFileName, getBytes(fileName));
      contents.delete(fileName);
    },
    delete: async (fileName) => void contents.delete(fileName),
  };
}

export function createFakeFileStore(containerUri = 'file:///container'): FakeFileStore {
  return {
    photos: createFakeFileDirectory(`${containerUri}/documents/photos`),
    temporary: createFakeFileDirectory(`${containerUri}/cache/temporary`),
    getFreeSpace: async () => null,
  };
}
