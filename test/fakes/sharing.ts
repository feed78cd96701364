import type { Clock } from '@/src/services/clock';
import type { FileStore } from '@/src/services/fileStore';
import type { SharedFile, Sharing } from '@/src/services/sharing';

interface FakeSharedFile extends SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeSharing extends Sharing {
  /** The shared files that the app has not deleted. */
  sharedFiles: FakeSharedFile[];
}

export function createFakeSharing(files: FileStore, clock: Clock): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    async shareFile(fileName, mimeType) {
      const bytes = await files.temporary.read(fileName);
      await files.temporary.delete(fileName);
      const file: FakeSharedFile = {
        fileName,
        mimeType,
        bytes,
        size: bytes.length,
        sharedAt: clock.getCurrentTime(),
        async delete() {
          sharing.sharedFiles = sharing.sharedFiles.filter((otherFile) => otherFile !== file);
        },
      };
      sharing.sharedFiles.push(file);
    },
    listSharedFiles: async () => sharing.sharedFiles,
  };
  return sharing;
}
