import { cleanupAsync, screen } from '@testing-library/react-native';

import { listVendors } from '@/src/data/repositories/vendors';

import { fillField, flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks, type TestBooks } from '../support/books';
import { attachReceipt, countReceiptThumbnails, listSavedExpenses } from '../support/expenses';
import { createLockedBooks, emitLifecycleStates, enterPasscode, PASSCODE } from '../support/lock';

let books: TestBooks;

beforeEach(async () => {
  books = await createTestBooks();
});

async function openExpenseWithAmount(params = '') {
  await launchApp(books.services, `/expense/form${params}`);
  await fillField('Amount', '350');
}

async function restartApp(initialUrl?: string) {
  await cleanupAsync();
  books.services.lifecycle.emitState('active');
  const app = await launchApp(books.services, initialUrl);
  // Each reopened form loads in steps of its own.
  await flushUpdates();
  await flushUpdates();
  return app;
}

async function killAppInCamera({ button = 'Add receipt photo', hasPendingPhoto = true, initialUrl = '/' } = {}) {
  const { photoPicker } = books.services;
  photoPicker.whileOpen = () => new Promise(() => {});
  await pressControl(button);
  await pressControl('Take photo');
  photoPicker.whileOpen = undefined;
  photoPicker.pendingSelection = hasPendingPhoto ? [{ width: 3000, height: 4000 }] : [];
  return restartApp(initialUrl);
}

describe('after the system kills the app in the camera', () => {
  test('the expense comes back with its input and the pending photo', async () => {
    const categoryId = await books.addCategory('Flour');
    await openExpenseWithAmount();
    await pressControl('USD', 'radio');
    await pressControl('Flour', 'radio');
    await fillField('Description', 'Four sacks');
    await killAppInCamera();
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([
      { amount: 350_00, currencyCode: 'USD', categoryId, description: 'Four sacks', receipts: [{ height: 1600 }] },
    ]);
  });

  test('a lost photo can be retaken from the prompt', async () => {
    await openExpenseWithAmount();
    await killAppInCamera({ hasPendingPhoto: false });
    expect(screen.getByText('Add the photo again')).toBeOnTheScreen();
    await pressControl('Take photo');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
    expect(countReceiptThumbnails()).toBe(1);
  });

  test('the draft and its prompt wait behind the lock', async () => {
    books = await createLockedBooks();
    await launchApp(books.services, '/expense/form');
    await enterPasscode(PASSCODE);
    await fillField('Amount', '350');
    await killAppInCamera({ hasPendingPhoto: false });
    expect(screen.queryByText('Add the photo again')).toBeNull();
    await enterPasscode(PASSCODE);
    await pressControl('Continue without it');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
  });

  test('a photo attached earlier keeps its file', async () => {
    await openExpenseWithAmount();
    await attachReceipt();
    await killAppInCamera();
    expect(countReceiptThumbnails()).toBe(2);
    expect(await books.services.files.photos.listFileNames()).toHaveLength(2);
  });

  test('discarding the draft asks first and deletes its photos', async () => {
    await openExpenseWithAmount();
    await attachReceipt();
    await killAppInCamera({ hasPendingPhoto: false });
    await pressControl('Continue without it');
    await pressControl('Close');
    await pressControl('Discard changes');
    expect(await books.services.files.photos.listFileNames()).toEqual([]);
  });

  test('an edit comes back as an edit of the same expense', async () => {
    const id = await books.addExpense();
    await openExpenseWithAmount(`?expenseId=${id}`);
    await killAppInCamera();
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ id, amount: 350_00 }]);
  });

  test('the draft replaces the empty form of the link that restarts the app', async () => {
    await openExpenseWithAmount();
    const app = await killAppInCamera({ initialUrl: '/expense/form' });
    await pressControl('Save');
    expect(app.getPathname()).toBe('/');
  });

  test('a draft that was saved does not come back again', async () => {
    await openExpenseWithAmount();
    await killAppInCamera();
    await pressControl('Save');
    expect((await restartApp()).getPathname()).toBe('/');
  });

  test('the vendor form comes back with its input and the pending photo', async () => {
    await launchApp(books.services, '/vendors/form');
    await fillField('Name', 'Karim');
    await killAppInCamera({ button: 'Add photo' });
    await pressControl('Save');
    const [photoPath] = await books.services.files.photos.listFileNames();
    expect(await listVendors(books.database)).toMatchObject([{ name: 'Karim', photoPath }]);
  });

  test('a vendor form comes back above the expense that opened it', async () => {
    await openExpenseWithAmount();
    await pressControl('Vendor');
    await pressControl('New vendor');
    await fillField('Name', 'Karim');
    await killAppInCamera({ button: 'Add photo' });
    await pressControl('Save');
    await pressControl('Save');
    const [vendor] = await listVendors(books.database);
    expect(await listSavedExpenses(books.database)).toMatchObject([{ amount: 350_00, vendorId: vendor!.id }]);
  });
});

describe('in the background', () => {
  test('a changed form survives a kill, without a prompt for a photo', async () => {
    await openExpenseWithAmount();
    await emitLifecycleStates(books.services, 'background');
    await restartApp();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
    expect(screen.queryByText('Add the photo again')).toBeNull();
  });

  test('a recovered form survives a second kill', async () => {
    await openExpenseWithAmount();
    await emitLifecycleStates(books.services, 'background');
    await restartApp();
    await emitLifecycleStates(books.services, 'background');
    await restartApp();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
  });

  test('a form that is recovered after the user has left again survives a second kill', async () => {
    await openExpenseWithAmount();
    await emitLifecycleStates(books.services, 'background');
    await launchApp(books.services);
    await flushUpdates();
    await restartApp();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
  });

  test('an unchanged form leaves no draft', async () => {
    await launchApp(books.services, '/expense/form');
    await emitLifecycleStates(books.services, 'background');
    expect((await restartApp()).getPathname()).toBe('/');
  });

  test('a form that is saved after the return leaves no draft', async () => {
    await openExpenseWithAmount();
    await emitLifecycleStates(books.services, 'background');
    await emitLifecycleStates(books.services, 'active');
    await pressControl('Save');
    expect((await restartApp()).getPathname()).toBe('/');
  });

  test('a form whose save is still running leaves no draft', async () => {
    await openExpenseWithAmount();
    let finishCommit = () => {};
    const commitDelay = new Promise<void>((resolve) => (finishCommit = resolve));
    books.services.sqlDriver.beforeExecute = (sql) => (sql === 'commit' ? commitDelay : undefined);
    await pressControl('Save');
    await emitLifecycleStates(books.services, 'background');
    finishCommit();
    await flushUpdates();
    expect((await restartApp()).getPathname()).toBe('/');
  });
});
