import type { FileStore } from '@/src/services/fileStore';

export function createFakeSharing(files: FileStore) {
  const sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  return {
    sharedFiles,
    async shareFile(fileName: string, mimeType: string) {
      sharedFiles.push({ fileName, mimeType, bytes: await files.temporary.read(fileName) });
    },
  };
}
