export const accounts = {
  title: 'Accounts',
  types: {
    cash: 'Cash box',
    bank: 'Bank',
    sarafi: 'Exchanger',
  },
  groups: {
    cash: 'Cash boxes',
    bank: 'Banks',
    sarafi: 'Exchangers',
  },
  youOwe: 'You owe',
  openingBalance: 'Opening balance',
  empty: {
    title: 'Where is your money?',
    message: 'Add each cash box, bank account and exchanger, and see their balances here.',
    action: 'Add an account',
  },
  form: {
    newTitle: 'New account',
    editTitle: 'Edit account',
    type: 'Type of account',
    sign: 'Sign of the opening balance',
    signs: {
      positive: 'Positive',
      negative: 'Negative',
    },
    exchangerSigns: {
      positive: 'They hold my money',
      negative: 'I owe them',
    },
    openingDate: 'Opening date',
    saved: 'Account saved',
  },
  detail: {
    title: 'Account',
    balance: 'Balance',
    thisMonth: 'This month:',
    noEntriesThisMonth: 'No entries this month',
    deposit: 'Deposit',
    withdraw: 'Withdraw',
    deposit_sarafi: 'Deposit',
    withdraw_sarafi: 'Withdraw',
    statement: 'Statement',
  },
  archive: {
    title: 'Archive {{name, isolate}}?',
    message:
      'Its balance of {{balance}} will no longer count in cash on hand. Its history stays, and you can unarchive it at any time.',
    debtMessage:
      'Its balance of {{balance}} will no longer reduce cash on hand, but the debt is not settled. Its history stays.',
    action: 'Archive account',
    done: 'Account archived',
    undone: 'Account unarchived',
  },
  delete: {
    title: 'Delete {{name, isolate}}?',
    message: "It has no entries. This can't be undone.",
    messageWithEntries_one:
      "Its {{count, digits}} entry will be deleted too. This can't be undone. Expenses and other balances stay.",
    messageWithEntries_other:
      "Its {{count, digits}} entries will be deleted too. This can't be undone. Expenses and other balances stay.",
    action: 'Delete account',
    actionWithEntries_one: 'Delete account and {{count, digits}} entry',
    actionWithEntries_other: 'Delete account and {{count, digits}} entries',
    done: 'Account deleted',
  },
};
