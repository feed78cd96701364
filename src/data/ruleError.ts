export type RuleCode =
  | 'record_not_found'
  | 'account_archived'
  | 'account_currency_locked'
  | 'opening_date_after_first_entry'
  | 'entry_linked'
  | 'transfer_same_account'
  | 'transfer_amounts_differ'
  | 'payment_currency_mismatch'
  | 'category_archived'
  | 'last_active_category'
  | 'vendor_archived'
  | 'vendor_in_use'
  | 'currency_code_taken'
  | 'currency_in_use'
  | 'last_currency';

/** A write that a bookkeeping rule refuses. Screens translate `code`; `message` is for developers. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
    this.name = 'RuleError';
  }
}

/** Returns the first of `rows`, or throws `record_not_found`. `detail` names the key, as in `accountId=…`. */
export function requireRow<Row>(rows: Row[], detail: string): Row {
  const [row] = rows;
  if (row === undefined) throw new RuleError('record_not_found', detail);
  return row;
}
