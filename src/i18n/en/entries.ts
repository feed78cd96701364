export const entries = {
  title: 'Entry',
  kind: 'Kind of entry',
  kinds: {
    deposit: 'Deposit',
    withdrawal: 'Withdrawal',
    // The context is the account type. In Dari, an exchanger's ledger has its own terms.
    deposit_sarafi: 'Deposit',
    withdrawal_sarafi: 'Withdrawal',
  },
  expense: 'Expense',
  saved: '{{kind}} saved',
  balanceAfter: 'Balance after:',
  negativeWarning: 'This takes the balance below zero. You can still save it.',
  alreadyNegativeWarning: 'This takes {{name, isolate}} further below zero. You can still save it.',
  namedNegativeWarning: 'This takes {{name, isolate}} below zero. You can still save it.',
  datedNegativeWarning: 'This takes {{name, isolate}} down to {{balance}} on {{date}}. You can still save it.',
  openingDateNotice:
    '{{name, isolate}} was opened on {{openingDate}}. Saving moves its opening date back, and its balance becomes {{balance}}.',
  empty: {
    title: 'No entries yet',
    message: 'Deposits and withdrawals appear here, each with the balance after it.',
    action: 'Add the first entry',
  },
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: "The balance becomes {{balance}}. This can't be undone.",
    done: 'Entry deleted',
  },
};
