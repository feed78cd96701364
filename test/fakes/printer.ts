import type { FileStore } from '@/src/services/fileStore';

export function createFakePrinter(files: FileStore) {
  return { printHtml: (html: string) => files.temporary.write('printed.html', new TextEncoder().encode(html)) };
}
