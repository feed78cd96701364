import { z } from 'zod/v3';

import { reportHeaderNameField, timestampField } from '@/src/data/fields';
import {
  accountSchema,
  categorySchema,
  currencySchema,
  entrySchema,
  expenseSchema,
  receiptPhotoSchema,
  vendorSchema,
} from '@/src/data/records';
import type { BooksRecords } from '@/src/data/repositories/snapshot';

import type { ArchiveEntry } from './archiveReader';
import { assertIntact, BackupError } from './backupError';
import { FORMAT_NAME, FORMAT_VERSION, JSON_CLOSING_LINE, JSON_ENTRY_NAME } from './backupFormat';
import { createProgressCounter, type ReportProgress } from './progress';

/** Every version of the format starts with these two fields, whatever follows them. */
const SIGNATURE_PATTERN = new RegExp(String.raw`^\{"format":"${FORMAT_NAME}","version":(\d+)`);

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampField,
  reportHeaderName: reportHeaderNameField,
});

const batchSchema = z.object({ table: z.string(), columns: z.array(z.string()), rows: z.array(z.array(z.unknown())) });

/** Strict, so that an unknown table or column is refused instead of dropped. */
const recordsSchema = z
  .object({
    currencies: z.array(currencySchema.strict()).default([]),
    accounts: z.array(accountSchema.strict()).default([]),
    categories: z.array(categorySchema.strict()).default([]),
    vendors: z.array(vendorSchema.strict()).default([]),
    expenses: z.array(expenseSchema.strict()).default([]),
    entries: z.array(entrySchema.strict()).default([]),
    receiptPhotos: z.array(receiptPhotoSchema.strict()).default([]),
  })
  .strict();

export type BackupHeader = z.infer<typeof headerSchema>;

/** Returns the reason why this version of the app does not read a document that starts with `line`, if any. */
function findSignatureError(line: string): BackupError | undefined {
  const version = SIGNATURE_PATTERN.exec(line)?.[1];
  if (version === undefined) return new BackupError('not_a_backup', `expected format=${FORMAT_NAME}`);
  if (Number(version) <= FORMAT_VERSION) return undefined;
  return new BackupError('newer_version', `version must be at most ${FORMAT_VERSION}, received ${version}`);
}

function parseJson<Result>(text: string, validate: (value: unknown) => Result): Result {
  try {
    return validate(JSON.parse(text));
  } catch (error) {
    throw new BackupError('damaged', error instanceof Error ? error.message : String(error));
  }
}

function validateBatch(value: unknown): BooksRecords {
  const { table, columns, rows } = batchSchema.parse(value);
  const records = rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  return recordsSchema.parse({ [table]: records });
}

async function readLines(
  entry: ArchiveEntry,
  handleLine: (line: string) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  const advanceProgress = createProgressCounter(reportProgress, entry.size);
  const decoder = new TextDecoder();
  let partialLine = '';
  await entry.unpack(async (chunk) => {
    const [continuation, ...lineStarts] = decoder.decode(chunk, { stream: true }).split('\n');
    partialLine += continuation;
    for (const lineStart of lineStarts) {
      await handleLine(partialLine);
      partialLine = lineStart;
    }
    await advanceProgress(chunk.length);
  });
  if (partialLine !== '') await handleLine(partialLine);
}

/**
 * Passes each batch of `backup.json` to `handleRecords`, validated against the record schemas. The file's checksum
 * is known only at its end, so the caller must discard the batches if this rejects.
 */
export async function parseBooks(
  entry: ArchiveEntry,
  handleRecords: (records: BooksRecords) => void | Promise<void>,
  reportProgress: ReportProgress,
): Promise<BackupHeader> {
  const state: { signatureError?: BackupError; header?: BackupHeader; isClosed?: boolean } = {};

  async function handleLine(line: string): Promise<void> {
    // A signature error waits for the checksum, because a damaged byte can imitate it.
    if (state.signatureError) return;
    if (!state.header) {
      state.signatureError = findSignatureError(line);
      if (!state.signatureError)
        state.header = parseJson(line + JSON_CLOSING_LINE, (value) => headerSchema.parse(value));
      return;
    }
    state.isClosed = line === JSON_CLOSING_LINE;
    if (!state.isClosed) await handleRecords(parseJson(line.replace(/^,/, ''), validateBatch));
  }

  await readLines(entry, handleLine, reportProgress);
  if (state.signatureError) throw state.signatureError;
  assertIntact(state.header && state.isClosed, `expected ${JSON_ENTRY_NAME} to end with ${JSON_CLOSING_LINE}`);
  return state.header;
}
