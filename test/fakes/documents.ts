import type { FileStore } from '@/src/services/fileStore';

export function createFakeDocuments(files: FileStore) {
  const documents = {
    /** The content of the file that the user picks. Null cancels the picker. */
    pickedBytes: null as Uint8Array | null,
    async importFile(fileName: string) {
      if (documents.pickedBytes) await files.temporary.write(fileName, documents.pickedBytes);
      return documents.pickedBytes !== null;
    },
  };
  return documents;
}
