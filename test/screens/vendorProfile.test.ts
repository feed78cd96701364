import { screen } from '@testing-library/react-native';

import { listVendors, setVendorArchived } from '@/src/data/repositories/vendors';
import { isolateLeftToRight } from '@/src/shared/lib/direction';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements, type TestBooks } from '../support/books';

let books: TestBooks;
let vendorId: string;

beforeEach(async () => {
  books = await createTestBooks();
  vendorId = await books.addVendor('Karim', { whatsapp: '+93701234567' });
});

const openVendor = () => launchApp(books.services, `/vendors/${vendorId}`);

describe('Message', () => {
  test('acceptance: opens WhatsApp for a vendor saved with a photo and a number', async () => {
    await launchApp(books.services, '/vendors');
    await pressControl('Add vendor');
    await fillField('Name', 'Nasir');
    await fillField('WhatsApp number', '079 123 4567');
    await pressControl('Add photo');
    await pressControl('Take photo');
    await pressControl('Save');

    await pressControl('Nasir');
    await pressControl('Message');

    expect(await listVendors(books.database)).toContainEqual(
      expect.objectContaining({ name: 'Nasir', photoPath: expect.stringMatching(/\.jpg$/) }),
    );
    expect(books.services.links.openedUrls).toEqual(['whatsapp://send?phone=93791234567']);
  });

  test('acceptance: says so when WhatsApp is not installed', async () => {
    books.services.links.isWhatsAppInstalled = false;
    await openVendor();
    await pressControl('Message');
    expect(screen.getByText('WhatsApp not available')).toBeOnTheScreen();
  });

  test('replaces "Add number" once the vendor has one', async () => {
    await launchApp(books.services, `/vendors/${await books.addVendor('Nasir')}`);
    await pressControl('Add number');
    await fillField('WhatsApp number', '0791234567');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
  });
});

test('writes the number left to right in Dari digits', async () => {
  const { services, addVendor } = await createTestBooks({ language: 'fa' });
  await launchApp(services, `/vendors/${await addVendor('کریم', { whatsapp: '+93701234567' })}`);
  expect(screen.getByText(isolateLeftToRight('+۹۳۷۰۱۲۳۴۵۶۷'))).toBeOnTheScreen();
});

test('shows the not-found state for an unknown vendor', async () => {
  await launchApp(books.services, '/vendors/missing');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('shows an edited name on return', async () => {
  await openVendor();
  await pressControl('Edit');
  await fillField('Name', 'Haji Karim');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Haji Karim' })).toBeOnTheScreen();
});

describe('a vendor with expenses', () => {
  beforeEach(async () => {
    await books.addExpense({ vendorId, description: 'Flour', amount: 7_200_00, date: '2025-03-01' });
    await books.addExpense({ vendorId, description: 'Sugar', amount: 800_00 });
    await books.addExpense({ vendorId, description: 'Freight', amount: 12_50, currencyCode: 'USD' });
    await books.addExpense({ description: 'Lunch' });
  });

  const listDescriptions = () =>
    screen.getAllByText(/^(Flour|Sugar|Freight|Lunch)$/).map((text) => text.props.children);

  test('has one total for each currency', async () => {
    await openVendor();
    expect(screen.getByRole('summary')).toHaveTextContent('Total spent8,000AFN12.50USD');
  });

  test('lists only their own expenses', async () => {
    await openVendor();
    expect(listDescriptions()).toEqual(['Sugar', 'Flour']);
  });

  test('lists the expenses of the chosen currency', async () => {
    await openVendor();
    await pressControl('USD · 1 expense', 'radio');
    expect(listDescriptions()).toEqual(['Freight']);
  });

  test('gets a new expense in the chosen currency', async () => {
    await openVendor();
    await pressControl('USD · 1 expense', 'radio');
    await pressControl('Add expense');
    await fillField('Amount', '10');
    await pressControl('Save');
    expect(screen.getByRole('summary')).toHaveTextContent(/22\.50USD/);
  });

  test('cannot be deleted, and the menu says why', async () => {
    await openVendor();
    await pressControl('More options');
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
    expect(screen.getByText('A vendor with expenses can only be archived.')).toBeOnTheScreen();
  });

  test('keeps the expenses when archived', async () => {
    await openVendor();
    await pressControl('More options');
    await pressControl('Archive');
    expect(await listVendors(books.database)).toMatchObject([{ archived: true }]);
    expect(listDescriptions()).toEqual(['Sugar', 'Flour']);
  });

  test('takes new expenses again when unarchived', async () => {
    await setVendorArchived(books.database, vendorId, true);
    await openVendor();
    await pressControl('Unarchive');
    expect(screen.getByRole('button', { name: 'Add expense' })).toBeOnTheScreen();
  });
});

describe('deleting an unused vendor', () => {
  async function answerDeletion(answer: string) {
    await pressControl('More options');
    await pressControl('Delete');
    await pressControl(answer);
  }

  test('returns to the list without the vendor', async () => {
    await launchApp(books.services, '/vendors');
    await pressControl('Karim');
    await answerDeletion('Delete vendor');
    expect(screen.getByText('No vendors yet')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await openVendor();
    await answerDeletion('Cancel');
    expect(await listVendors(books.database)).toHaveLength(1);
  });

  test('stays on the vendor when the write fails', async () => {
    await openVendor();
    failStatements(books.services, /^delete from "vendors"/);
    await answerDeletion('Delete vendor');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Karim' })).toBeOnTheScreen();
  });
});
