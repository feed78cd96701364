import type { FileStore } from '@/src/services/fileStore';
import { PDF_MIME_TYPE } from '@/src/services/printer';
import type { Sharing } from '@/src/services/sharing';

import { downloadFile } from './fileDialogs';
import { openPrintDialog } from './printer';

/** Downloads the file. A PDF opens the print dialog instead, whose "Save as PDF" writes it. */
export function createBrowserSharing(files: FileStore): Sharing {
  return {
    async shareFile(fileName, mimeType) {
      if (mimeType === PDF_MIME_TYPE) await openPrintDialog(fileName);
      else downloadFile(fileName, await files.temporary.read(fileName));
    },
    // A download takes its own copy at once, so no file is kept for it.
    listSharedFiles: async () => [],
  };
}
