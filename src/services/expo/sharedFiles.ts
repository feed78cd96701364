// Each shared file keeps its name, in a cache directory of its own that is named by a timestamp in milliseconds.
import { Directory, File, Paths } from 'expo-file-system';

import type { SharedFile } from '../sharing';
import { expoFileStore } from './fileStore';

const ROOT_DIRECTORY_NAME = 'shared';

function getDirectory(timestamp: number): Directory {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, String(timestamp));
}

function listTimestamps(): number[] {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  const directories = rootDirectory.exists ? rootDirectory.list() : [];
  return directories.map(({ name }) => Number(name)).sort((left, right) => left - right);
}

/** Moves `fileName` out of the temporary directory, and returns its new URI. */
export async function moveToSharedDirectory(fileName: string): Promise<string> {
  // Timestamps stay unique and ascending, also after the clock is set back.
  const lastTimestamp = listTimestamps().at(-1) ?? 0;
  const directory = getDirectory(Math.max(Date.now(), lastTimestamp + 1));
  directory.create({ intermediates: true });

  const destination = new File(directory, fileName);
  await new File(expoFileStore.temporary.getUri(fileName)).move(destination);
  return destination.uri;
}

export async function listSharedFiles(): Promise<SharedFile[]> {
  return listTimestamps().map((timestamp) => {
    const directory = getDirectory(timestamp);
    return { sharedAt: new Date(timestamp), size: directory.size ?? 0, delete: async () => directory.delete() };
  });
}
