export const expenses = {
  newTitle: 'New expense',
  editTitle: 'Edit expense',
  description: 'Description',
  saveAndAddAnother: 'Save, add another',
  saved: 'Expense saved',
  category: {
    label: 'Category',
    more: 'More',
    create: 'New category',
  },
  payment: {
    label: 'Paid from',
    none: 'No account',
    noneHint: 'No balance changes',
    noAccounts: 'You have no account in this currency yet.',
    dropped: '{{name, isolate}} was opened after this date, so this expense is not taken from it.',
  },
  receipts: {
    add: 'Add receipt photo',
    name: 'Receipt photo {{number, digits}}',
    title: 'Receipt photo',
  },
  delete: {
    action: 'Delete expense',
    title: 'Delete this expense?',
    message: "It leaves your journal and your totals. This can't be undone.",
    paidMessage: "{{amount}} goes back to {{name, isolate}}. This can't be undone.",
    done: 'Expense deleted',
  },
};
