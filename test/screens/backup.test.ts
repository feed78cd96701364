import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getSettings, updateSettings } from '@/src/data/repositories/settings';
import { MAX_JSON_SIZE } from '@/src/features/backup/lib/backupFormat';

import { createFakeServices } from '../fakes/services';
import { flushUpdates, launchApp, pressControl } from '../support/app';
import { createBackupBytes, createCompleteBooks, readBooks, readRecords, restoreBytes } from '../support/backups';
import { createTestBooks, failStatements, type TestBooks } from '../support/books';
import { editBackup, setDeclaredJsonSize } from '../support/editedBackups';

const DAY_MS = 86_400_000;

let source: TestBooks;
let backupBytes: Uint8Array;

beforeAll(async () => {
  source = await createCompleteBooks();
  source.services.clock.setTime(new Date(2027, 0, 5, 10));
  backupBytes = await createBackupBytes(source);
});

// jszip needs real timers to prepare a file, and each launch of the app turns on fake ones.
beforeEach(() => jest.useRealTimers());

async function openBackupScreen(books?: TestBooks) {
  const openBooks = books ?? (await createCompleteBooks());
  openBooks.services.documents.pickedBytes = backupBytes;
  return { ...openBooks, app: await launchApp(openBooks.services, '/backup') };
}

/** Makes photo reads wait until the returned function is called. */
function blockPhotoReads({ services }: TestBooks) {
  const { read } = services.files.photos;
  let unblockReads = () => {};
  const unblocked = new Promise<void>((resolve) => (unblockReads = resolve));
  services.files.photos.read = (fileName) => unblocked.then(() => read(fileName));
  return unblockReads;
}

describe('making a backup', () => {
  test('says that whoever has the file can read it', async () => {
    await openBackupScreen();
    expect(screen.getByText(/Anyone who has a backup file can read it/)).toBeOnTheScreen();
  });

  test('saves one file to the phone', async () => {
    const { services } = await openBackupScreen();
    await pressControl('Save to phone');
    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(services.documents.savedFiles).toMatchObject([{ fileName: 'Sarjam-2027-01-08.sarjam' }]);
  });

  test('keeps no second copy of a saved file', async () => {
    const { services } = await openBackupScreen();
    await pressControl('Save to phone');
    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(await services.files.temporary.listFileNames()).toEqual([]);
  });

  test('shows a saved backup as the last one', async () => {
    await openBackupScreen();
    await pressControl('Save to phone');
    await pressControl('Done');
    expect(screen.getByText('Last made today')).toBeOnTheScreen();
    expect(screen.getByText('It holds everything in your books.')).toBeOnTheScreen();
  });

  test('saves once when the button is pressed twice', async () => {
    const { services } = await openBackupScreen();
    const button = screen.getByRole('button', { name: 'Save to phone' });
    fireEvent.press(button);
    fireEvent.press(button);
    await pressControl('Done');
    expect(services.documents.savedFiles).toHaveLength(1);
  });

  test('makes nothing when the directory picker is cancelled', async () => {
    const { services } = await openBackupScreen();
    services.documents.savedFiles = null;
    await pressControl('Save to phone');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, it was sent', new Date(2027, 0, 8, 10).toISOString()],
    ['No, it was not', null],
  ])('after sharing, the answer "%s" sets lastBackupAt to %p', async (answer, lastBackupAt) => {
    const { database, services } = await openBackupScreen();
    await pressControl('Share backup');
    await pressControl(answer);
    expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Sarjam-2027-01-08.sarjam' }]);
    expect(await getSettings(database)).toMatchObject({ lastBackupAt });
  });

  test('reports a photo that has gone missing', async () => {
    const { photos } = (await openBackupScreen()).services.files;
    await photos.delete((await photos.listFileNames())[0]!);
    await pressControl('Save to phone');
    expect(await screen.findByText(/^1 photo is no longer on this phone/)).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('%s stops a backup in progress', async (buttonName) => {
    const books = await openBackupScreen();
    const unblockReads = blockPhotoReads(books);
    await pressControl('Save to phone');
    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toBeOnTheScreen();
    await pressControl(buttonName);
    unblockReads();
    await flushUpdates();
    expect(screen.getByText('Cancelled. No backup was made.')).toBeOnTheScreen();
    expect(books.services.documents.savedFiles).toEqual([]);
  });

  test('names a full disk, and succeeds on the next attempt', async () => {
    const { files } = (await openBackupScreen()).services;
    files.getFreeSpace = async () => 0;
    await pressControl('Save to phone');
    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    files.getFreeSpace = async () => 1e9;
    await pressControl('Try again');
    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  });

  test('does not count a save that fails', async () => {
    const { database, services } = await openBackupScreen();
    services.documents.pickDirectory = async () => ({ saveFile: () => Promise.reject(new Error('card removed')) });
    await pressControl('Save to phone');
    expect(await screen.findByText('No backup was made')).toBeOnTheScreen();
    expect(await getSettings(database)).toMatchObject({ lastBackupAt: null });
  });

  test('does not count a save during which the app is killed', async () => {
    const { services } = await openBackupScreen();
    const saveFile = jest.fn(() => new Promise<void>(() => {}));
    services.documents.pickDirectory = async () => ({ saveFile });
    await pressControl('Save to phone');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());
    await launchApp(services, '/backup');
    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('a shared backup file', () => {
  async function shareBackup(answer = 'Yes, it was sent') {
    await pressControl('Share backup');
    await pressControl(answer);
  }

  test.each([
    { elapsedMs: 0, expectedCount: 1 },
    { elapsedMs: DAY_MS, expectedCount: 0 },
  ])('another backup after $elapsedMs ms leaves $expectedCount', async ({ elapsedMs, expectedCount }) => {
    const { services } = await openBackupScreen();
    await shareBackup();
    await pressControl('Done');
    services.clock.advanceTime(elapsedMs);
    await pressControl('Save to phone');
    await screen.findByText('Backup saved');
    expect(services.sharing.sharedFiles).toHaveLength(expectedCount);
  });

  test.each([
    { freeSpace: 1e10, expectedCount: 1 },
    { freeSpace: 1e8, expectedCount: 0 },
  ])('"No, it was not" with $freeSpace bytes free leaves $expectedCount', async ({ freeSpace, expectedCount }) => {
    const { services } = await openBackupScreen();
    services.files.getFreeSpace = async () => freeSpace;
    await shareBackup('No, it was not');
    expect(services.sharing.sharedFiles).toHaveLength(expectedCount);
  });
});

describe('restoring', () => {
  test("shows the backup's date and counts beside the current ones", async () => {
    const books = await createCompleteBooks();
    await books.addExpense();
    await openBackupScreen(books);
    await pressControl('Restore from a backup');
    expect(await screen.findByText(/^The backup of 5 January 2027 will replace/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Expenses: 3 now, 2 in the backup')).toBeOnTheScreen();
    expect(screen.getByText('This backup has fewer records.')).toBeOnTheScreen();
  });

  test('changes nothing and keeps no copy when the confirmation is cancelled', async () => {
    const books = await openBackupScreen();
    const expectedBooks = await readBooks(books);
    await pressControl('Restore from a backup');
    await screen.findByText('Replace your books?');
    await pressControl('Cancel');
    expect(await readBooks(books)).toEqual(expectedBooks);
    expect(await books.services.files.temporary.listFileNames()).toEqual([]);
  });

  test('replaces the books after the confirmation', async () => {
    const books = await openBackupScreen();
    await pressControl('Restore from a backup');
    await pressControl('Replace with backup');
    expect(await screen.findByText('Your books are restored')).toBeOnTheScreen();
    expect(await readBooks(books)).toEqual(await readBooks(source));
  });

  test('displays the restored receipts and vendor photo from another document directory', async () => {
    const services = await createFakeServices({ containerUri: 'file:///other' });
    const books = await createTestBooks({ services });
    await restoreBytes(books, backupBytes);
    const { expenses, receiptPhotos, vendors } = await readRecords(books.database);

    const displayedUris = new Set<string>();
    for (const url of [`/expense/form?expenseId=${expenses[0]!.id}`, `/vendors/${vendors[0]!.id}`]) {
      await launchApp(services, url);
      for (const image of screen.UNSAFE_getAllByType(Image)) displayedUris.add(image.props.source.uri);
    }
    const paths = [vendors[0]!.photoPath, ...receiptPhotos.map((receipt) => receipt.path)];
    expect(displayedUris).toEqual(new Set(paths.map((path) => `file:///other/documents/photos/${path}`)));
  });

  test('dates the backup in the Solar Hijri calendar in Dari', async () => {
    await openBackupScreen(await createTestBooks({ language: 'fa' }));
    await pressControl('انتخاب فایل بکاپ');
    expect(await screen.findByText(/۱۵ جدی ۱۴۰۵/)).toBeOnTheScreen();
  });

  test.each<[string, () => Uint8Array | Promise<Uint8Array>]>([
    ['Not a Sarjam backup', () => new Uint8Array()],
    ['This backup is damaged', () => backupBytes.slice(0, backupBytes.length / 2)],
    ['Update Sarjam first', () => editBackup(backupBytes, ({ header }) => (header.version = 2))],
    ['This file is too large', () => setDeclaredJsonSize(backupBytes, MAX_JSON_SIZE + 1)],
  ])('refuses a file with "%s"', async (expectedTitle, createBytes) => {
    const bytes = await createBytes();
    const { services } = await openBackupScreen();
    services.documents.pickedBytes = bytes;
    await pressControl('Restore from a backup');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Your books have not changed.')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { services } = await openBackupScreen();
    failStatements(services, /insert into "entries"/);
    await pressControl('Restore from a backup');
    await pressControl('Replace with backup');
    expect(await screen.findByText('Could not restore')).toBeOnTheScreen();
  });
});

describe('from other screens', () => {
  async function openDashboardAfter(dayCount: number) {
    const { services } = await createCompleteBooks();
    services.clock.advanceTime(dayCount * DAY_MS);
    return { services, app: await launchApp(services) };
  }

  test('the link on the empty Dashboard restores a backup, and returns to its books', async () => {
    const { services } = await createTestBooks();
    services.documents.pickedBytes = backupBytes;
    await launchApp(services);
    for (const name of ['Restore from a backup', 'Choose backup file', 'Restore backup', 'See your books']) {
      await pressControl(name);
    }
    expect(await screen.findByText('Shop till')).toBeOnTheScreen();
  });

  test('the reminder opens the backup screen', async () => {
    const { app } = await openDashboardAfter(30);
    await pressControl('Back up now');
    expect(app.getPathname()).toBe('/backup');
  });

  test('a dismissed reminder stays hidden after a restart', async () => {
    const { services } = await openDashboardAfter(30);
    await pressControl('Not now');
    await launchApp(services);
    await screen.findByText('Shop till');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('the Settings row gives the age of the last backup', async () => {
    const { database, services } = await createTestBooks();
    await updateSettings(database, { lastBackupAt: new Date(2027, 0, 5, 23).toISOString() });
    await launchApp(services, '/settings');
    expect(await screen.findByRole('button', { name: 'Last made 3 days ago' })).toBeOnTheScreen();
  });

  test('the Settings row opens the backup screen', async () => {
    const { services } = await createTestBooks();
    const app = await launchApp(services, '/settings');
    await pressControl('Backup and restore');
    expect(app.getPathname()).toBe('/backup');
  });
});
