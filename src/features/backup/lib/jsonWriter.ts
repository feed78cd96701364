import type { BooksSnapshot } from '@/src/data/repositories/backups';
import type { RowBatch } from '@/src/data/repositories/snapshot';

import { assertEntrySize, FORMAT_NAME, FORMAT_VERSION, JSON_CLOSING_LINE, JSON_ENTRY_NAME } from './backupFormat';
import { concatenateBytes } from './bytes';
import type { AdvanceProgress } from './progress';

/** Returns the rows of `batch` as JSON, without references to the photos in `missingPaths`. */
function omitMissingPhotos({ table, columns, rowsJson }: RowBatch, missingPaths: Set<unknown>): string {
  const parseRows = (): unknown[][] => JSON.parse(rowsJson);
  if (table === 'receiptPhotos') {
    return JSON.stringify(parseRows().filter((row) => !missingPaths.has(row[columns.indexOf('path')])));
  }
  if (table === 'vendors') {
    const omitPath = (value: unknown, index: number): unknown =>
      columns[index] === 'photoPath' && missingPaths.has(value) ? null : value;
    return JSON.stringify(parseRows().map((row) => row.map(omitPath)));
  }
  return rowsJson;
}

/** Returns the bytes of `backup.json`. Each batch has a line of its own, so that a reader can parse one at a time. */
export async function serializeBooks(
  { reportHeaderName, scanRows }: BooksSnapshot,
  { createdAt, missingPaths }: { createdAt: string; missingPaths: Set<string> },
  advanceProgress: AdvanceProgress,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const lines: Uint8Array[] = [];
  let size = 0;

  function appendLine(text: string): void {
    const line = encoder.encode(`${text}\n`);
    size += line.length;
    assertEntrySize({ name: JSON_ENTRY_NAME, size });
    lines.push(line);
  }

  const emptyDocument = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, reportHeaderName, batches: [] };
  appendLine(JSON.stringify(emptyDocument).slice(0, -JSON_CLOSING_LINE.length));
  await scanRows(async (batch) => {
    const separator = lines.length > 1 ? ',' : '';
    const rowsJson = omitMissingPhotos(batch, missingPaths);
    appendLine(`${separator}{"table":"${batch.table}","columns":${JSON.stringify(batch.columns)},"rows":${rowsJson}}`);
    await advanceProgress(batch.rowCount);
  });
  appendLine(JSON_CLOSING_LINE);
  return concatenateBytes(lines);
}
