import type { FileStore } from '@/src/services/fileStore';
import { PAPER, type Printer } from '@/src/services/printer';

export interface FakePrinter extends Printer {
  createdPdfs: { fileName: string; html: string }[];
  printedFileNames: string[];
  /** Runs before a PDF is created. Throw to inject a failure, or return a promise to delay it. */
  beforeCreate?: () => void | Promise<void>;
}

/** Records each document. The file that it writes holds the HTML. */
export function createFakePrinter(files: FileStore): FakePrinter {
  const printer: FakePrinter = {
    createdPdfs: [],
    printedFileNames: [],
    loadSetup: async () => ({ fonts: { medium: '', bold: '' }, cssPageMargin: PAPER.margin }),
    async createPdf(html, fileName) {
      await printer.beforeCreate?.();
      await files.temporary.write(fileName, new TextEncoder().encode(html));
      printer.createdPdfs.push({ fileName, html });
    },
    async printPdf(fileName) {
      if ((await files.temporary.getSize(fileName)) === null) throw new Error(`fileName=${fileName} does not exist`);
      printer.printedFileNames.push(fileName);
    },
  };
  return printer;
}
