import type { Documents } from '@/src/services/documents';
import type { FileStore } from '@/src/services/fileStore';

export interface FakeDocuments extends Documents {
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedBytes: Uint8Array | null;
  /** The files of the directory that the user picks. Null cancels the picker. */
  savedFiles: { fileName: string; bytes: Uint8Array }[] | null;
}

export function createFakeDocuments(files: FileStore): FakeDocuments {
  const documents: FakeDocuments = {
    pickedBytes: null,
    savedFiles: [],
    async pickFile() {
      const bytes = documents.pickedBytes;
      return bytes && { size: bytes.length, importFile: (fileName) => files.temporary.write(fileName, bytes) };
    },
    async pickDirectory() {
      const { savedFiles } = documents;
      if (!savedFiles) return null;
      return {
        async saveFile(fileName, reportProgress) {
          await reportProgress(0);
          savedFiles.push({ fileName, bytes: await files.temporary.read(fileName) });
        },
      };
    },
  };
  return documents;
}
