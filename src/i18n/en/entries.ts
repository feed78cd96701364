export const entries = {
  title: 'Entry',
  kind: 'Kind of entry',
  kinds: {
    deposit: 'Deposit',
    withdrawal: 'Withdrawal',
  },
  expense: 'Expense',
  saved: {
    deposit: 'Deposit saved',
    withdrawal: 'Withdrawal saved',
  },
  balanceAfter: 'Balance after:',
  negativeWarning: 'This takes the balance below zero. You can still save it.',
  openingDateNotice:
    '{{name, isolate}} was opened on {{openingDate}}. Saving moves its opening date back, and its balance becomes {{balance}}.',
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: "The balance becomes {{balance}}. This can't be undone.",
    done: 'Entry deleted',
  },
};
