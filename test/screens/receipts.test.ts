import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { advanceTimers, fillField, flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements, type TestBooks } from '../support/books';
import { attachReceipt, countReceiptThumbnails, listSavedExpenses } from '../support/expenses';

const ORIGINAL_SIZE = { width: 4000, height: 3000 };

let books: TestBooks;

beforeEach(async () => {
  books = await createTestBooks();
});

const listPhotoFiles = () => books.services.files.photos.listFileNames();
const getViewerImage = () => screen.getByRole('img', { name: 'Receipt photo' }).findByType(Image);

async function openNewExpense() {
  await launchApp(books.services, '/expense/form');
  await fillField('Amount', '350');
}

async function openExpenseWithTwoReceipts() {
  const [first, second] = [await books.addPhotoFile(), await books.addPhotoFile()];
  await launchApp(books.services, `/expense/form?expenseId=${await books.addExpense({ receipts: [first, second] })}`);
  return { first, second };
}

async function discardForm() {
  await pressControl('Close');
  await pressControl('Discard changes');
}

function delayPicker(milliseconds: number) {
  books.services.photoPicker.whileOpen = () => new Promise((resolve) => setTimeout(resolve, milliseconds));
}

describe('attaching', () => {
  test('acceptance: a denied camera is explained, and the expense saves without a photo', async () => {
    books.services.photoPicker.isCameraDenied = true;
    await openNewExpense();
    await attachReceipt();
    expect(screen.getByText(/allow the camera for Sarjam in your phone's settings/)).toBeOnTheScreen();
    await pressControl('Continue without it');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ amount: 350_00, receipts: [] }]);
  });

  test('links to the system settings when the camera is denied', async () => {
    books.services.photoPicker.isCameraDenied = true;
    await openNewExpense();
    await attachReceipt();
    await pressControl('Open settings');
    expect(books.services.links.systemSettingsOpenCount).toBe(1);
  });

  test('opens its own 1600 × 1200 copy after the 4000 × 3000 original is deleted', async () => {
    const { photoPicker, files } = books.services;
    photoPicker.selection = [ORIGINAL_SIZE];
    await openNewExpense();
    await attachReceipt('Choose from gallery');
    await pressControl('Save');
    photoPicker.selection = [];

    const [expense] = await listSavedExpenses(books.database);
    await launchApp(books.services, `/expense/form?expenseId=${expense!.id}`);
    await pressControl('Receipt photo 1');
    const [path] = await listPhotoFiles();
    expect(expense!.receipts).toEqual([{ path, width: 1600, height: 1200 }]);
    expect(getViewerImage().props.source).toEqual({ uri: files.photos.getUri(path!) });
  });

  test('takes at most three photos', async () => {
    await openNewExpense();
    await attachReceipt();
    books.services.photoPicker.selection = [ORIGINAL_SIZE, ORIGINAL_SIZE, ORIGINAL_SIZE];
    await attachReceipt('Choose from gallery');
    expect(countReceiptThumbnails()).toBe(3);
    expect(screen.queryByLabelText('Add receipt photo')).toBeNull();
  });

  test('adds nothing and shows no message when the picker is cancelled', async () => {
    books.services.photoPicker.selection = [];
    await openNewExpense();
    await attachReceipt();
    expect(countReceiptThumbnails()).toBe(0);
    expect(screen.queryByText(/photo/)).toBeNull();
  });

  test('ignores Save until the photo has arrived', async () => {
    delayPicker(2000);
    await openNewExpense();
    await attachReceipt();
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await flushUpdates();
    expect(await listSavedExpenses(books.database)).toEqual([]);
  });

  test('starts the next expense without the previous receipts', async () => {
    await openNewExpense();
    await attachReceipt();
    await pressControl('Save, add another');
    expect(countReceiptThumbnails()).toBe(0);
  });

  test('keeps the file of a saved receipt when the next expense is closed', async () => {
    await openNewExpense();
    await attachReceipt();
    await pressControl('Save, add another');
    await pressControl('Close');
    expect(await listPhotoFiles()).toHaveLength(1);
  });
});

describe('the viewer', () => {
  test('switches between the receipts', async () => {
    const { second } = await openExpenseWithTwoReceipts();
    await pressControl('Receipt photo 1');
    await pressControl('Photo 2 of 2');
    expect(getViewerImage().props.source.uri).toContain(second.path);
  });

  test('explains a photo that cannot be loaded', async () => {
    await openExpenseWithTwoReceipts();
    await pressControl('Receipt photo 1');
    fireEvent(getViewerImage(), 'error');
    expect(screen.getByText('This photo is missing')).toBeOnTheScreen();
  });

  test('shows the not-found state when a link opens it', async () => {
    await launchApp(books.services, '/photo');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('photo files', () => {
  test('are deleted when the form is discarded', async () => {
    await openNewExpense();
    await attachReceipt();
    await discardForm();
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('are deleted when they arrive after the form was discarded', async () => {
    delayPicker(2000);
    await openNewExpense();
    await attachReceipt();
    await discardForm();
    await advanceTimers(2000);
    await flushUpdates();
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('are deleted when their removal is saved', async () => {
    const { second } = await openExpenseWithTwoReceipts();
    await pressControl('Receipt photo 1');
    await pressControl('Remove photo');
    await pressControl('Save');
    expect(await listPhotoFiles()).toEqual([second.path]);
  });

  test('are kept when their removal is discarded', async () => {
    const { first, second } = await openExpenseWithTwoReceipts();
    await pressControl('Receipt photo 1');
    await pressControl('Remove photo');
    await discardForm();
    expect(await listPhotoFiles()).toEqual([first.path, second.path]);
  });

  test('are deleted with their expense, unsaved ones included', async () => {
    await openExpenseWithTwoReceipts();
    await attachReceipt();
    await pressControl('Delete expense');
    await pressControl('Delete expense');
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('that no row names are deleted after start-up', async () => {
    await books.addPhotoFile();
    await launchApp(books.services);
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('that are staged after start-up survive a second mount of the tabs', async () => {
    await launchApp(books.services, '/settings');
    const { path } = await books.addPhotoFile();
    act(() => router.push('/'));
    await flushUpdates();
    expect(await listPhotoFiles()).toEqual([path]);
  });
});

describe('a failed write', () => {
  test.each([1, 2, 3])('of photo file %i is reported, and leaves no partial file or row', async (failingNumber) => {
    const { photoPicker, files } = books.services;
    const { write } = files.photos;
    files.photos.write = async (fileName, bytes) => {
      await write(fileName, bytes);
      if (files.photos.contents.size === failingNumber) throw new Error(`injected failure, fileName=${fileName}`);
    };
    photoPicker.selection = [ORIGINAL_SIZE, ORIGINAL_SIZE, ORIGINAL_SIZE];
    await openNewExpense();
    await attachReceipt('Choose from gallery');
    expect(screen.getByText(/Could not add the photo/)).toBeOnTheScreen();

    await pressControl('Save');
    const [expense] = await listSavedExpenses(books.database);
    expect(expense!.receipts).toHaveLength(failingNumber - 1);
    expect(await listPhotoFiles()).toEqual(expense!.receipts.map((receipt) => receipt.path));
  });

  test('of the draft is reported before the camera opens', async () => {
    await openNewExpense();
    failStatements(books.services, /^update "settings" set "form_draft"/);
    await attachReceipt();
    expect(screen.getByText(/Could not add the photo/)).toBeOnTheScreen();
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('that should clear the draft does not bring the saved expense back', async () => {
    const { services } = books;
    services.photoPicker.whileOpen = () => void failStatements(services, /^update "settings" set "form_draft"/);
    await openNewExpense();
    await attachReceipt();
    services.sqlDriver.beforeExecute = undefined;
    await pressControl('Save');
    expect((await launchApp(services)).getPathname()).toBe('/');
  });

  test('of the expense keeps the photo for the next attempt', async () => {
    await openNewExpense();
    await attachReceipt();
    const stopFailing = failStatements(books.services, /^commit/);
    await pressControl('Save');
    stopFailing();
    await pressControl('Save');
    const [path] = await listPhotoFiles();
    expect(await listSavedExpenses(books.database)).toMatchObject([{ receipts: [{ path }] }]);
  });
});
