import JSZip from 'jszip';

import { openArchive } from '@/src/features/backup/lib/archiveReader';
import type { BackupError, BackupErrorCode } from '@/src/features/backup/lib/backupError';
import { MAX_JSON_SIZE, MAX_PHOTO_SIZE } from '@/src/features/backup/lib/backupFormat';

import {
  createBackupBytes,
  createCompleteBooks,
  readBooks,
  restoreBytes,
  SMALL_VOLUME_CAPACITY,
} from '../../support/backups';
import { createTestBooks, type TestBooks } from '../../support/books';
import { type EditableBackup, editBackup, packZip, setDeclaredJsonSize } from '../../support/editedBackups';

const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

let source: TestBooks;
let oneVolume: Uint8Array;
let threeVolumes: Uint8Array;

beforeAll(async () => {
  source = await createCompleteBooks();
  oneVolume = await createBackupBytes(source);
  threeVolumes = await createBackupBytes(source, SMALL_VOLUME_CAPACITY);
});

async function expectRefusal(bytes: Uint8Array, code: BackupErrorCode, detail = '') {
  const books = await createCompleteBooks();
  const expectedBooks = await readBooks(books);
  await expect(restoreBytes(books, bytes)).rejects.toMatchObject({ code, message: expect.stringContaining(detail) });
  expect(await readBooks(books)).toEqual(expectedBooks);
}

function findVolumeOffsets(bytes: Uint8Array) {
  return [
    ...Buffer.from(bytes)
      .toString('latin1')
      .matchAll(/offset=(\d{12})/g),
  ].map(([, digits]) => Number(digits));
}

function flipByte(bytes: Uint8Array, byteIndex: number) {
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ 0xff : byte));
}

describe('a file that is not a backup', () => {
  test('refuses an empty file', () => expectRefusal(new Uint8Array(), 'not_a_backup'));

  test('refuses a PDF', () => expectRefusal(Buffer.from(`%PDF-1.7\n${'1 0 obj\n'.repeat(50)}%%EOF`), 'not_a_backup'));

  test.each(['notes.txt', 'backup.json'])('refuses another ZIP that holds %s', async (name) =>
    expectRefusal(await packZip(new JSZip().file(name, '{"version":7}')), 'not_a_backup'),
  );
});

describe('a damaged file', () => {
  test('refuses a flipped byte in a photo', () => {
    const [path] = source.services.files.photos.contents.keys();
    const contentIndex = Buffer.from(oneVolume).indexOf(path!) + path!.length;
    return expectRefusal(flipByte(oneVolume, contentIndex), 'damaged', 'CRC-32');
  });

  test('refuses a flipped byte in backup.json', () =>
    expectRefusal(flipByte(oneVolume, Buffer.from(oneVolume).indexOf('backup.json') + 30), 'damaged'));

  test('refuses every flipped byte that would alter the books', async () => {
    const books = await createTestBooks();
    const expectedBooks = await readBooks(source);
    for (let index = 0; index < threeVolumes.length; index++) {
      const error = await restoreBytes(books, flipByte(threeVolumes, index)).catch((refusal: BackupError) => refusal);
      // ZIP headers have fields that nothing reads, such as modification times.
      if (error) expect(error.code).toMatch(/^(damaged|not_a_backup|too_large)$/);
      else expect(await readBooks(books)).toEqual(expectedBooks);
    }
  });

  test('refuses a file cut to half its length', () =>
    expectRefusal(oneVolume.slice(0, oneVolume.length / 2), 'damaged'));

  test.each([0, 1])('refuses a file cut at volume boundary %i', (index) =>
    expectRefusal(threeVolumes.slice(0, findVolumeOffsets(threeVolumes)[index]), 'damaged', 'backup.json'),
  );

  test('refuses a file that has lost its first volume', () =>
    expectRefusal(threeVolumes.slice(findVolumeOffsets(threeVolumes)[0]), 'damaged'));
});

describe('limits', () => {
  test('refuses a newer version, whatever its records are', async () => {
    const bytes = await editBackup(oneVolume, ({ header, getRecords }) => {
      header.version = 2;
      getRecords('accounts')[0]!.type = 'wallet';
    });
    await expectRefusal(bytes, 'newer_version');
  });

  test('refuses an oversized backup.json by its declared size', () =>
    expectRefusal(setDeclaredJsonSize(oneVolume, MAX_JSON_SIZE + 1), 'too_large'));

  test('stops unpacking a backup.json that exceeds its declared size', async () => {
    const { temporary } = (await createTestBooks()).services.files;
    const declaredSize = 100_000;
    const bytes = await packZip(new JSZip().file('backup.json', new Uint8Array(20 * declaredSize)));
    await temporary.write('backup.bin', setDeclaredJsonSize(bytes, declaredSize));

    let unpackedSize = 0;
    const { jsonEntry } = await openArchive(temporary, 'backup.bin');
    await expect(jsonEntry.unpack(async (chunk) => void (unpackedSize += chunk.length))).rejects.toThrow(
      'declared size',
    );
    expect(unpackedSize).toBeLessThanOrEqual(declaredSize);
  });

  test('refuses an oversized photo', async () => {
    const zip = (await JSZip.loadAsync(oneVolume)).file('photos/large.jpg', new Uint8Array(MAX_PHOTO_SIZE + 1));
    await expectRefusal(await zip.generateAsync({ type: 'uint8array' }), 'too_large');
  });
});

describe('invalid records', () => {
  test('accepts a backup that was repacked without a change', async () => {
    const books = await createTestBooks();
    await restoreBytes(books, await editBackup(oneVolume, ({ zip }) => zip.folder('photos')));
    expect(await readBooks(books)).toEqual(await readBooks(source));
  });

  // Entries 2 and 3 are a transfer, and entry 4 pays expense 0.
  test.each([
    ['entries', 0, { amount: -500_00 }, 'amount'],
    ['entries', 0, { amount: 0.5 }, 'amount'],
    ['entries', 0, { date: '2027-02-30' }, 'date'],
    ['entries', 0, { date: '2020-01-01' }, 'openingDate'],
    ['entries', 0, { accountId: UNKNOWN_ID }, 'reference'],
    ['entries', 1, { sequenceNumber: 1 }, 'sequenceNumber'],
    ['entries', 2, { transferId: null }, 'two entries'],
    ['entries', 2, { kind: 'deposit' }, 'matching withdrawal'],
    ['entries', 4, { expenseId: UNKNOWN_ID }, 'reference'],
    ['entries', 4, { amount: 1 }, 'one withdrawal'],
    ['entries', 4, { kind: 'deposit' }, 'one withdrawal'],
    ['expenses', 0, { currencyCode: 'USD' }, 'one withdrawal'],
    ['expenses', 1, { amount: -1 }, 'amount'],
    ['expenses', 1, { currencyCode: 'EUR' }, 'reference'],
    ['expenses', 1, { categoryId: UNKNOWN_ID }, 'reference'],
    ['expenses', 1, { vendorId: UNKNOWN_ID }, 'reference'],
    ['accounts', 0, { currencyCode: 'EUR' }, 'reference'],
    ['accounts', 0, { accountNumber: '123' }, 'accountNumber'],
    ['currencies', 0, { lastPaymentAccountId: UNKNOWN_ID }, 'lastPaymentAccountId'],
    ['categories', 0, { archived: true }, 'active category'],
    ['vendors', 0, { photoPath: '../x' }, 'photoPath'],
    ['receiptPhotos', 0, { path: '../x.jpg' }, 'photo_path_format'],
    ['receiptPhotos', 0, { expenseId: UNKNOWN_ID }, 'reference'],
  ])('refuses %s[%i] with %j', async (table, index, changes, detail) => {
    const bytes = await editBackup(oneVolume, ({ getRecords }) => Object.assign(getRecords(table)[index]!, changes));
    await expectRefusal(bytes, 'damaged', detail);
  });

  test.each([
    ['currencies', 'code'],
    ['accounts', 'id'],
    ['categories', 'id'],
    ['vendors', 'id'],
    ['expenses', 'id'],
    ['entries', 'id'],
    ['receiptPhotos', 'id'],
    ['receiptPhotos', 'path'],
  ])('refuses two %s with one %s', async (table, field) => {
    const bytes = await editBackup(oneVolume, ({ getRecords }) => {
      const [first, second] = getRecords(table);
      second![field] = first![field];
    });
    await expectRefusal(bytes, 'damaged', 'unique');
  });

  test.each<[string, (backup: EditableBackup) => unknown, string]>([
    ['a file named ../x', ({ zip }) => zip.file('../x', 'x'), 'must start with photos/'],
    ['a photo named ../x', ({ zip }) => zip.file('photos/../x', 'x'), 'referenced photos'],
    [
      'a referenced photo that is absent',
      ({ zip, getRecords }) => zip.remove(`photos/${getRecords('vendors')[0]!.photoPath}`),
      'referenced photos',
    ],
    [
      'a fourth receipt',
      ({ getRecords }) =>
        getRecords('receiptPhotos').push({ ...getRecords('receiptPhotos')[0], id: UNKNOWN_ID, path: 'x.jpg' }),
      'at most 3',
    ],
  ])('refuses %s', async (_, edit, detail) => expectRefusal(await editBackup(oneVolume, edit), 'damaged', detail));
});
