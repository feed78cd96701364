import { screen } from '@testing-library/react-native';

import { listVendors, setVendorArchived } from '@/src/data/repositories/vendors';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks, type TestBooks } from '../support/books';
import { getSelectField, listSavedExpenses } from '../support/expenses';

let books: TestBooks;

beforeEach(async () => {
  books = await createTestBooks();
});

async function addNumberedVendors(count: number) {
  for (let number = 100; number < 100 + count; number++) await books.addVendor(`Trader ${number}`);
}

describe('the list', () => {
  test('leads from its empty state to a first vendor', async () => {
    await launchApp(books.services, '/vendors');
    await pressControl('Add vendor');
    await fillField('Name', 'Karim');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Karim' })).toBeOnTheScreen();
  });

  test('shows archived vendors only with the toggle on', async () => {
    await setVendorArchived(books.database, await books.addVendor('Karim'), true);
    await launchApp(books.services, '/vendors');
    expect(screen.getByText('No active vendors')).toBeOnTheScreen();
    await pressControl('Show archived (1)', 'switch');
    expect(screen.getByRole('button', { name: 'Karim' })).toHaveTextContent(/Archived/);
  });

  test('renders only the visible rows of hundreds', async () => {
    await addNumberedVendors(300);
    await launchApp(books.services, '/vendors');
    expect(screen.getAllByText(/^Trader/).length).toBeLessThan(40);
  });

  test('narrows to the vendors that match the search', async () => {
    await addNumberedVendors(10);
    await launchApp(books.services, '/vendors');
    await fillField('Search vendors', 'tra 107');
    expect(screen.getByText(/^Trader/)).toHaveTextContent('Trader 107');
  });

  test('offers to clear a search that matches nothing', async () => {
    await books.addVendor('Karim');
    await launchApp(books.services, '/vendors');
    await fillField('Search vendors', 'Nasir');
    await pressControl('Clear filters');
    expect(screen.getByText('Karim')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  async function openVendorWithPhoto() {
    const { path } = await books.addPhotoFile();
    await launchApp(books.services, `/vendors/form?vendorId=${await books.addVendor('Karim', { photoPath: path })}`);
    return path;
  }

  test('needs a name', async () => {
    await launchApp(books.services, '/vendors/form');
    await pressControl('Save');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  test('shows the E.164 number that it then saves', async () => {
    await launchApp(books.services, '/vendors/form?name=Karim');
    await fillField('WhatsApp number', '۰۷۰ ۱۲۳ ۴۵۶۷');
    expect(screen.getByText(/Will be saved as .\+93701234567/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(await listVendors(books.database)).toMatchObject([{ whatsapp: '+93701234567' }]);
  });

  test('refuses an invalid number under its field', async () => {
    await launchApp(books.services, '/vendors/form?name=Karim');
    await fillField('WhatsApp number', '070123');
    await pressControl('Save');
    expect(screen.getByText(/Enter one number, such as 0701234567/)).toBeOnTheScreen();
  });

  test('deletes the file of a replaced photo', async () => {
    const previousPath = await openVendorWithPhoto();
    await pressControl('Change photo');
    await pressControl('Take photo');
    await pressControl('Save');
    const [vendor] = await listVendors(books.database);
    expect(vendor!.photoPath).not.toBe(previousPath);
    expect(await books.services.files.photos.listFileNames()).toEqual([vendor!.photoPath]);
  });

  test('deletes the file of a removed photo', async () => {
    await openVendorWithPhoto();
    await pressControl('Change photo');
    await pressControl('Remove photo');
    await pressControl('Save');
    expect(await books.services.files.photos.listFileNames()).toEqual([]);
  });

  test('keeps only the previous photo when a replacement is discarded', async () => {
    const previousPath = await openVendorWithPhoto();
    await pressControl('Change photo');
    await pressControl('Take photo');
    await pressControl('Close');
    await pressControl('Discard changes');
    expect(await books.services.files.photos.listFileNames()).toEqual([previousPath]);
  });

  test('shows the not-found state for an unknown vendor', async () => {
    await launchApp(books.services, '/vendors/form?vendorId=missing');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe("the Expense form's picker", () => {
  async function openPicker() {
    await launchApp(books.services, '/expense/form');
    await fillField('Amount', '350');
    await pressControl('Vendor');
  }

  test('finds a vendor beyond its first rows by search', async () => {
    await addNumberedVendors(40);
    await openPicker();
    expect(screen.getByText('Search to find 10 more vendors.')).toBeOnTheScreen();
    await fillField('Search vendors', '139');
    await pressControl('Trader 139', 'radio');
    expect(getSelectField('Vendor')).toHaveTextContent(/Trader 139/);
  });

  test('leaves out archived vendors', async () => {
    await setVendorArchived(books.database, await books.addVendor('Karim'), true);
    await openPicker();
    expect(screen.queryByText('Karim')).toBeNull();
  });

  test('creates a vendor from the search text and selects it', async () => {
    await addNumberedVendors(10);
    await openPicker();
    await fillField('Search vendors', 'Karim');
    await pressControl('New vendor');
    await pressControl('Save');
    await pressControl('Save');
    const vendor = (await listVendors(books.database)).find(({ name }) => name === 'Karim');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ amount: 350_00, vendorId: vendor!.id }]);
  });
});

test('refuses a second vendor whose name differs only in its spelling', async () => {
  const { services, addVendor } = await createTestBooks();
  await addVendor('حاجی کریم');
  await launchApp(services, '/vendors/form');
  await fillField('Name', 'حاجي كريم');
  await pressControl('Save');
  expect(screen.getByText(/You already use this name/)).toBeOnTheScreen();
});
