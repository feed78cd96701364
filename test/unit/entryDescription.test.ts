import { CURRENCY_PRESETS } from '@/src/data/presets';
import type { Category } from '@/src/data/records';
import { type EntryDescription, getEntryDescription } from '@/src/features/accounts/lib/entryDescription';
import { i18n } from '@/src/i18n/i18n';
import type { Language } from '@/src/shared/lib/language';

type Row = Parameters<typeof getEntryDescription>[0];

const category: Category = {
  id: '',
  name: 'General',
  color: '#1F9D6B',
  icon: 'cart-outline',
  presetKey: 'general',
  archived: false,
};
const currency = { ...CURRENCY_PRESETS.USD, code: 'USD', presetKey: null, lastPaymentAccountId: null, createdAt: '' };
const counterpart = { accountName: 'Safe', amount: 500_00, currency, isExchange: false };
const withdrawal: Row = { kind: 'withdrawal', note: '', category: null, counterpart: null };

test.each<[string, Language, Partial<Row>, EntryDescription]>([
  ['an entry without a note', 'en', {}, { title: 'Withdrawal' }],
  ['an entry with a note', 'en', { kind: 'deposit', note: 'Sales' }, { title: 'Sales', subtitle: 'Deposit' }],
  ['a payment without a note', 'en', { category }, { title: 'General', subtitle: 'Expense' }],
  ['a payment without a note', 'fa', { category }, { title: 'عمومی', subtitle: 'مصرف' }],
  ['a payment with a note', 'en', { category, note: 'Lunch' }, { title: 'Lunch', subtitle: 'General' }],
  [
    'an exchange',
    'en',
    { kind: 'deposit', counterpart: { ...counterpart, isExchange: true } },
    { title: 'From Safe', subtitle: 'Exchange of 500 USD' },
  ],
  ['an outgoing transfer', 'en', { counterpart }, { title: 'To Safe', subtitle: 'Transfer' }],
  [
    'an incoming transfer with a note',
    'en',
    { kind: 'deposit', counterpart, note: 'Float' },
    { title: 'From Safe', subtitle: 'Transfer · Float' },
  ],
])('describes %s in %s', (_name, language, overrides, expectedDescription) => {
  const context = { t: i18n.getFixedT(language), language };
  expect(getEntryDescription({ ...withdrawal, ...overrides }, 'cash', context)).toEqual(expectedDescription);
});
