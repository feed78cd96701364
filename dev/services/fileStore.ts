import { createStore, clear, del, entries, set } from 'idb-keyval';

import type { FileDirectory, FileStore } from '@/src/services/fileStore';
import { createFakeFileDirectory } from '@/test/fakes/fileStore';

import { isSimulated } from '../simulation';

const photoStore = createStore('photos', 'files');

export function clearSavedPhotos(): Promise<void> {
  return clear(photoStore);
}

/** An in-memory directory that is mirrored to IndexedDB, and whose URIs an image can load. */
async function createPhotoDirectory(): Promise<FileDirectory> {
  const directory = createFakeFileDirectory('photos');
  for (const [fileName, bytes] of await entries<string, Uint8Array>(photoStore)) await directory.write(fileName, bytes);
  const objectUrls = new Map<string, string>();

  async function persistFiles(...fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) {
      const bytes = directory.contents.get(fileName);
      await (bytes ? set(fileName, bytes, photoStore) : del(fileName, photoStore));
    }
  }

  return {
    ...directory,
    getUri(fileName) {
      const objectUrl =
        objectUrls.get(fileName) ??
        URL.createObjectURL(new Blob([new Uint8Array(directory.contents.get(fileName) ?? [])]));
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    write: (fileName, bytes) => directory.write(fileName, bytes).then(() => persistFiles(fileName)),
    append: (fileName, bytes) => directory.append(fileName, bytes).then(() => persistFiles(fileName)),
    rename: (fileName, newFileName) =>
      directory.rename(fileName, newFileName).then(() => persistFiles(newFileName, fileName)),
    delete: (fileName) => directory.delete(fileName).then(() => persistFiles(fileName)),
  };
}

export async function createBrowserFileStore(): Promise<FileStore> {
  return {
    photos: await createPhotoDirectory(),
    temporary: createFakeFileDirectory('temporary'),
    getFreeSpace: async () => (isSimulated('storageFull') ? 0 : null),
  };
}
