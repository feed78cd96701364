import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type BooksSnapshot, recordBackup } from '@/src/data/repositories/backups';
import { getSettings } from '@/src/data/repositories/settings';
import { MAX_JSON_SIZE, MAX_PHOTO_SIZE } from '@/src/features/backup/lib/backupFormat';
import { createBackup } from '@/src/features/backup/lib/createBackup';
import { serializeBooks } from '@/src/features/backup/lib/jsonWriter';

import { createFakeServices } from '../../fakes/services';
import {
  createBackupBytes,
  createCompleteBooks,
  ignoreProgress,
  readBooks,
  restoreBytes,
  SMALL_VOLUME_CAPACITY,
} from '../../support/backups';
import { createTestBooks } from '../../support/books';
import { createFaultInjector } from './faultInjection';

test('names the file after the local day', async () => {
  const { database, services } = await createTestBooks();
  services.clock.setTime(new Date(2027, 0, 9, 0, 30));
  await createBackup(database, services, ignoreProgress);
  expect(await services.files.temporary.listFileNames()).toEqual(['Sarjam-2027-01-09.sarjam']);
});

test('a small backup opens with unzip, as JSON and photos', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'sarjam-unzip-'));
  try {
    writeFileSync(join(directory, 'small.sarjam'), await createBackupBytes(await createCompleteBooks()));
    execFileSync('unzip', ['small.sarjam'], { cwd: directory });
    expect(JSON.parse(readFileSync(join(directory, 'backup.json'), 'utf8'))).toEqual({
      format: 'sarjam-backup',
      version: 1,
      createdAt: new Date(2027, 0, 8, 10).toISOString(),
      reportHeaderName: 'خوراکه‌فروشی شمشاد',
      batches: expect.any(Array),
    });
    expect(readdirSync(join(directory, 'photos'))).toHaveLength(4);
  } finally {
    rmSync(directory, { recursive: true });
  }
});

test('holds no part of a write that starts while the rows are read', async () => {
  const source = await createCompleteBooks();
  const expectedBooks = await readBooks(source);
  let writing: Promise<string> | undefined;
  const { fileName } = await createBackup(source.database, source.services, async () => {
    writing ??= source.addExpense({ paymentAccountId: expectedBooks.accounts[0]!.id });
  });
  await writing;

  const destination = await createTestBooks();
  await restoreBytes(destination, await source.services.files.temporary.read(fileName));
  expect(await readBooks(destination)).toEqual(expectedBooks);
});

describe("the reader's limits", () => {
  test('refuses an oversized photo', async () => {
    const { database, services } = await createCompleteBooks();
    const [path] = await services.files.photos.listFileNames();
    await services.files.photos.write(path!, new Uint8Array(MAX_PHOTO_SIZE + 1));
    await expect(createBackup(database, services, ignoreProgress)).rejects.toMatchObject({ code: 'too_large' });
  });

  test('refuses records that exceed the size of backup.json', async () => {
    const snapshot: BooksSnapshot = {
      reportHeaderName: '',
      revision: 0,
      photoPaths: [],
      scanRows: (handleBatch) =>
        handleBatch({ table: 'entries', columns: [], rowsJson: ' '.repeat(MAX_JSON_SIZE), rowCount: 1 }),
    };
    const serializing = serializeBooks(snapshot, { createdAt: '', missingPaths: new Set() }, ignoreProgress);
    await expect(serializing).rejects.toMatchObject({ code: 'too_large' });
  });
});

describe('progress', () => {
  async function collectFractions({ database, services }: Awaited<ReturnType<typeof createCompleteBooks>>) {
    const fractions: number[] = [];
    await createBackup(database, services, async (fraction) => void fractions.push(fraction), SMALL_VOLUME_CAPACITY);
    return fractions;
  }

  test('rises to 1 and never falls', async () => {
    const fractions = await collectFractions(await createCompleteBooks());
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  test('cancelling at any report leaves no file', async () => {
    const { database, services } = await createCompleteBooks();
    for (const cancelledFraction of await collectFractions(await createCompleteBooks())) {
      const reportProgress = async (fraction: number) => {
        if (fraction >= cancelledFraction) throw new Error('cancelled');
      };
      await expect(createBackup(database, services, reportProgress, SMALL_VOLUME_CAPACITY)).rejects.toThrow(
        'cancelled',
      );
      expect(await services.files.temporary.listFileNames()).toEqual([]);
    }
  });
});

describe('a failed backup', () => {
  test.each(['failure', 'kill'] as const)('a %s at any step leaves no file that looks like a backup', async (fault) => {
    const { services, runWithFault } = createFaultInjector(await createFakeServices());
    const { database } = await createCompleteBooks({ services });
    const writeBackup = () => createBackup(database, services, ignoreProgress, SMALL_VOLUME_CAPACITY);
    expect.hasAssertions();
    for (let stepIndex = 0; (await runWithFault(fault, stepIndex, writeBackup)).isFaultReached; stepIndex++) {
      expect(await services.files.temporary.listFileNames()).not.toContainEqual(expect.stringMatching(/sarjam/i));
    }
  });

  test('a disk that fills up is named as the cause, and leaves no file', async () => {
    const { database, services } = await createCompleteBooks();
    const { files } = services;
    files.temporary.append = async (fileName, bytes) => {
      await files.temporary.write(fileName, bytes.slice(0, 10));
      files.getFreeSpace = async () => 0;
      throw new Error('ENOSPC');
    };
    await expect(createBackup(database, services, ignoreProgress)).rejects.toMatchObject({ code: 'not_enough_space' });
    expect(await files.temporary.listFileNames()).toEqual([]);
  });

  test('a short write that reports no error leaves no file', async () => {
    const { database, services } = await createCompleteBooks();
    const { temporary } = services.files;
    temporary.append = (fileName, bytes) => temporary.write(fileName, bytes.slice(0, 10));
    await expect(createBackup(database, services, ignoreProgress)).rejects.toThrow('received 10');
    expect(await temporary.listFileNames()).toEqual([]);
  });
});

describe('recordBackup', () => {
  test('marks the books as backed up', async () => {
    const { database, services } = await createCompleteBooks();
    const backup = await createBackup(database, services, ignoreProgress);
    await recordBackup(database, backup);
    expect(await getSettings(database)).toMatchObject({ lastBackupAt: backup.createdAt, backupOutdatedAt: null });
  });

  test('keeps the books outdated if they changed after the backup was written', async () => {
    const { database, services, addExpense } = await createCompleteBooks();
    const backup = await createBackup(database, services, ignoreProgress);
    await addExpense();
    await recordBackup(database, backup);
    expect(await getSettings(database)).toMatchObject({ backupOutdatedAt: backup.createdAt });
  });
});
