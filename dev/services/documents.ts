import type { Documents } from '@/src/services/documents';
import type { FileStore } from '@/src/services/fileStore';

import { chooseFile } from './fileDialogs';

export function createBrowserDocuments(files: FileStore): Documents {
  return {
    async importFile(fileName) {
      const file = await chooseFile('');
      if (file) await files.temporary.write(fileName, new Uint8Array(await file.arrayBuffer()));
      return file !== null;
    },
  };
}
