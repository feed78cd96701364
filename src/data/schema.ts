import { type SQL, sql } from 'drizzle-orm';
import { type AnySQLiteColumn, check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LANGUAGES } from '@/src/shared/lib/language';
import { MAX_AMOUNT } from '@/src/shared/lib/money';

import { ACCOUNT_TYPES, ENTRY_KINDS, MAX_CURRENCY_DECIMALS, TEXT_LIMITS, THEME_PREFERENCES } from './fields';
import type { CategoryIcon, CategoryPresetKey, CurrencyPresetKey } from './presets';
import { buildSignedAmount } from './signedAmount';

// A CHECK constraint takes no bound parameters, so these conditions inline their constants.
const isBetween = (value: AnySQLiteColumn | SQL, min: number, max: number): SQL =>
  sql`${value} between ${min} and ${max}`.inlineParams();
const isOneOf = (column: AnySQLiteColumn, values: readonly string[]): SQL => sql`${column} in ${values}`.inlineParams();
const hasLength = (column: AnySQLiteColumn, min: number, max: number): SQL =>
  isBetween(sql`length(${column})`, min, max);
const isAmount = (column: AnySQLiteColumn, min: number): SQL =>
  sql`typeof(${column}) = 'integer' and ${isBetween(column, min, MAX_AMOUNT)}`;
const isDate = (column: AnySQLiteColumn): SQL => sql`${column} is date(${column}, '+0 days')`;

const timestamps = { createdAt: text('created_at').notNull(), updatedAt: text('updated_at').notNull() };

export const currencies = sqliteTable(
  'currencies',
  {
    code: text('code').primaryKey(),
    name: text('name').notNull(),
    symbol: text('symbol').notNull(),
    decimals: integer('decimals').notNull(),
    presetKey: text('preset_key').$type<CurrencyPresetKey>(),
    lastPaymentAccountId: text('last_payment_account_id').references((): AnySQLiteColumn => accounts.id, {
      onDelete: 'set null',
    }),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    check('currencies_code', sql`${hasLength(table.code, 3, 5)} and ${table.code} = upper(${table.code})`),
    check('currencies_name', hasLength(table.name, 1, TEXT_LIMITS.currencyName)),
    check('currencies_decimals', isBetween(table.decimals, 0, MAX_CURRENCY_DECIMALS)),
  ],
);

export const accounts = sqliteTable(
  'accounts',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    type: text('type', { enum: ACCOUNT_TYPES }).notNull(),
    currencyCode: text('currency_code')
      .notNull()
      .references(() => currencies.code),
    openingBalance: integer('opening_balance').notNull(),
    openingDate: text('opening_date').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
    ...timestamps,
  },
  (table) => [
    check('accounts_name', hasLength(table.name, 1, TEXT_LIMITS.accountName)),
    check('accounts_type', isOneOf(table.type, ACCOUNT_TYPES)),
    check('accounts_opening_balance', isAmount(table.openingBalance, -MAX_AMOUNT)),
    check('accounts_opening_date', isDate(table.openingDate)),
  ],
);

export const categories = sqliteTable(
  'categories',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    color: text('color').notNull(),
    icon: text('icon').$type<CategoryIcon>().notNull(),
    presetKey: text('preset_key').$type<CategoryPresetKey>(),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    check('categories_name', hasLength(table.name, 1, TEXT_LIMITS.categoryName)),
    check('categories_color', sql`${table.color} glob ${`#${'[0-9A-Fa-f]'.repeat(6)}`}`.inlineParams()),
  ],
);

export const vendors = sqliteTable(
  'vendors',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    whatsapp: text('whatsapp').notNull(),
    photoPath: text('photo_path').unique(),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    check('vendors_name', hasLength(table.name, 1, TEXT_LIMITS.vendorName)),
    check('vendors_whatsapp', sql`${table.whatsapp} = '' or ${table.whatsapp} glob '+[1-9]*'`),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    // As the rowid, a new sequence number is greater than every existing one.
    sequenceNumber: integer('sequence_number').primaryKey(),
    id: text('id').notNull().unique(),
    currencyCode: text('currency_code')
      .notNull()
      .references(() => currencies.code),
    amount: integer('amount').notNull(),
    date: text('date').notNull(),
    categoryId: text('category_id')
      .notNull()
      .references(() => categories.id),
    vendorId: text('vendor_id').references(() => vendors.id),
    description: text('description').notNull(),
    searchText: text('search_text').notNull(),
    ...timestamps,
  },
  (table) => [
    index('expenses_by_date').on(
      table.currencyCode,
      table.date,
      table.sequenceNumber,
      table.amount,
      table.searchText,
      table.categoryId,
      table.vendorId,
    ),
    index('expenses_by_category').on(
      table.categoryId,
      table.currencyCode,
      table.date,
      table.sequenceNumber,
      table.amount,
    ),
    index('expenses_by_vendor').on(table.vendorId, table.currencyCode, table.date, table.sequenceNumber, table.amount),
    check('expenses_amount', isAmount(table.amount, 1)),
    check('expenses_date', isDate(table.date)),
    check('expenses_description', hasLength(table.description, 0, TEXT_LIMITS.note)),
  ],
);

export const entries = sqliteTable(
  'entries',
  {
    sequenceNumber: integer('sequence_number').primaryKey(),
    id: text('id').notNull().unique(),
    accountId: text('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: ENTRY_KINDS }).notNull(),
    amount: integer('amount').notNull(),
    date: text('date').notNull(),
    note: text('note').notNull(),
    expenseId: text('expense_id').references(() => expenses.id, { onDelete: 'cascade' }),
    transferId: text('transfer_id'),
    ...timestamps,
  },
  (table) => [
    // With the signed amount in the index, a balance sums it without comparing each entry's kind.
    index('entries_by_account').on(
      table.accountId,
      table.date,
      table.sequenceNumber,
      table.kind,
      table.amount,
      buildSignedAmount(table),
    ),
    uniqueIndex('entries_by_expense')
      .on(table.expenseId)
      .where(sql`${table.expenseId} is not null`),
    uniqueIndex('entries_by_transfer')
      .on(table.transferId, table.kind)
      .where(sql`${table.transferId} is not null`),
    check('entries_kind', isOneOf(table.kind, ENTRY_KINDS)),
    check('entries_amount', isAmount(table.amount, 1)),
    check('entries_date', isDate(table.date)),
    check('entries_note', hasLength(table.note, 0, TEXT_LIMITS.note)),
    check(
      'entries_expense_link',
      sql`${table.expenseId} is null or (${table.kind} = 'withdrawal' and ${table.transferId} is null)`,
    ),
  ],
);

export const receiptPhotos = sqliteTable(
  'receipt_photos',
  {
    id: text('id').primaryKey(),
    expenseId: text('expense_id')
      .notNull()
      .references(() => expenses.id, { onDelete: 'cascade' }),
    path: text('path').notNull().unique(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
  },
  (table) => [
    index('receipt_photos_by_expense').on(table.expenseId),
    check('receipt_photos_size', sql`${table.width} > 0 and ${table.height} > 0`),
  ],
);

/** One row, written by First run. The passcode hash and the attempt count live in the secure store. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    language: text('language', { enum: LANGUAGES }).notNull(),
    theme: text('theme', { enum: THEME_PREFERENCES }).notNull().default('system'),
    lockEnabled: integer('lock_enabled', { mode: 'boolean' }).notNull().default(false),
    biometricEnabled: integer('biometric_enabled', { mode: 'boolean' }).notNull().default(false),
    reportHeaderName: text('report_header_name').notNull().default(''),
    amountsHidden: integer('amounts_hidden', { mode: 'boolean' }).notNull().default(false),
    /** JSON of the open forms, stored while the system may kill the app. */
    formDraft: text('form_draft'),
    lastBackupAt: text('last_backup_at'),
    /** Time of the oldest change that no backup holds. */
    backupOutdatedAt: text('backup_outdated_at'),
    backupReminderDismissedAt: text('backup_reminder_dismissed_at'),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_language', isOneOf(table.language, LANGUAGES)),
    check('settings_theme', isOneOf(table.theme, THEME_PREFERENCES)),
    check('settings_report_header_name', hasLength(table.reportHeaderName, 0, TEXT_LIMITS.reportHeaderName)),
  ],
);
