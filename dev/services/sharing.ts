import type { FileStore } from '@/src/services/fileStore';
import type { Sharing } from '@/src/services/sharing';

import { downloadFile } from './fileDialogs';

export function createBrowserSharing(files: FileStore): Sharing {
  return { shareFile: async (fileName) => downloadFile(fileName, await files.temporary.read(fileName)) };
}
