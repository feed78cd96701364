import type { Documents } from '@/src/services/documents';
import type { FileStore } from '@/src/services/fileStore';

import { waitWhileSimulated } from '../simulation';
import { chooseFile, downloadFile } from './fileDialogs';

export function createBrowserDocuments(files: FileStore): Documents {
  return {
    async pickFile() {
      const file = await chooseFile('');
      if (!file) return null;
      return {
        size: file.size,
        importFile: async (fileName) => files.temporary.write(fileName, new Uint8Array(await file.arrayBuffer())),
      };
    },
    // The browser's download directory stands in for the one that a user picks.
    pickDirectory: async () => ({
      async saveFile(fileName) {
        await waitWhileSimulated('exportsStall');
        downloadFile(fileName, await files.temporary.read(fileName));
      },
    }),
  };
}
