import { createEntry } from '@/src/data/repositories/entries';
import { createExpense, type ExpenseInput } from '@/src/data/repositories/expenses';
import { updateReportHeader } from '@/src/data/repositories/settings';
import { createTransfer } from '@/src/data/repositories/transfers';
import { addMonths, getCalendar, getCalendarDate, getCalendarMonth, getMonthRange } from '@/src/shared/lib/calendar';
import { addDays, type IsoDate } from '@/src/shared/lib/isoDate';

import { createSeededRandom } from './random';
import { SAMPLE_SEED, type SampleContext } from './sampleContext';
import { writeReceiptPhoto } from './shopPhotos';
import { createShopRecords, type ShopRecords } from './shopRecords';
import { SHOP_TEXT, type ShopText } from './shopText';

/** Stock bought within this many days has a photo of its bill. */
const RECEIPT_PERIOD_DAYS = 30;

interface ShopDay extends SampleContext, ShopRecords {
  date: IsoDate;
  /** The day of the month in the sample's calendar. */
  day: number;
  text: ShopText;
  /** Returns minor units between the bounds, in steps of 50 afghanis. */
  pickAmount(min: number, max: number): number;
}

async function writeEntries({ database, accounts, date, day, text, pickAmount }: ShopDay): Promise<void> {
  const addWithdrawal = (accountId: string, amount: number, note: string): Promise<string> =>
    createEntry(database, { accountId, kind: 'withdrawal', amount, date, note });
  const addBankTransfer = (sourceAccountId: string, sourceAmount: number, destinationAmount: number): Promise<string> =>
    createTransfer(database, {
      sourceAccountId,
      destinationAccountId: accounts.bank,
      sourceAmount,
      destinationAmount,
      date,
      note: '',
    });

  const amount = pickAmount(4_000_00, 7_000_00);
  await createEntry(database, { accountId: accounts.till, kind: 'deposit', amount, date, note: text.sales });
  if (day % 10 === 7) await addWithdrawal(accounts.till, 5_000_00, text.partnerDraw);
  if (day % 10 === 7) await addBankTransfer(accounts.till, 15_000_00, 15_000_00);
  if (day === 3) await addWithdrawal(accounts.exchanger, 3_000_00, text.remittance);
  if (day === 12) await addBankTransfer(accounts.safe, 200_00, 13_240_00);
}

async function writeExpenses(shopDay: ShopDay): Promise<void> {
  const { database, accounts, categories, vendors, date, day, text, pickAmount } = shopDay;
  const { stock, shopRent, wages, freight, meals } = categories;
  const dollarOverrides = { currencyCode: 'USD', paymentAccountId: accounts.safe };
  const addExpense = (
    description: string,
    categoryId: string,
    amount: number,
    overrides: Partial<ExpenseInput> = {},
  ): Promise<string> =>
    createExpense(database, {
      description,
      categoryId,
      amount,
      date,
      currencyCode: 'AFN',
      vendorId: null,
      paymentAccountId: accounts.till,
      receipts: [],
      ...overrides,
    });
  async function addStockExpense(description: string, amount: number, vendor: 'flour' | 'oil'): Promise<void> {
    const bill = { vendorName: text[`${vendor}Vendor`], description, amount, date };
    const hasReceipt = date > addDays(shopDay.today, -RECEIPT_PERIOD_DAYS);
    const receipts = hasReceipt ? [await writeReceiptPhoto(shopDay, bill)] : [];
    await addExpense(description, stock, amount, { vendorId: vendors[vendor], receipts });
  }

  if (day === 2) await addExpense(text.storeroom, shopRent, 230_00, dollarOverrides);
  if (day === 6) await addExpense(text.customs, freight, 82_50, dollarOverrides);
  if (day === 5) await addExpense(text.wages, wages, 12_000_00);
  if (day === 5)
    await addExpense(text.rent, shopRent, 18_000_00, { vendorId: vendors.landlord, paymentAccountId: accounts.bank });
  if (day % 2 === 0) await addExpense(text.lunch, meals, pickAmount(200_00, 450_00));
  if (day % 5 === 3)
    await addExpense(text.delivery, freight, pickAmount(500_00, 1_400_00), { vendorId: vendors.driver });
  if (day % 20 === 4) await addStockExpense(text.oil, pickAmount(9_000_00, 22_000_00), 'oil');
  if (day === 15) await addStockExpense(text.rice, pickAmount(12_000_00, 34_000_00), 'oil');
  if (day % 10 === 8) await addStockExpense(text.flour, 7_200_00, 'flour');
}

/** Six months of a grocery's books, up to today. */
export async function writeShopSample(context: SampleContext): Promise<void> {
  const { database, language, today } = context;
  const calendar = getCalendar(language);
  const openingDate = getMonthRange(addMonths(getCalendarMonth(today, calendar), -5)).start;
  const records = await createShopRecords(context, openingDate);
  const text = SHOP_TEXT[language];
  const getRandom = createSeededRandom(SAMPLE_SEED);
  const pickAmount = (min: number, max: number): number =>
    min + Math.floor((getRandom() * (max - min)) / 50_00) * 50_00;

  await updateReportHeader(database, { reportHeaderName: text.shopName });
  for (let date = openingDate; date <= today; date = addDays(date, 1)) {
    const shopDay = { ...context, ...records, date, day: getCalendarDate(date, calendar).day, text, pickAmount };
    await writeExpenses(shopDay);
    await writeEntries(shopDay);
  }
}
