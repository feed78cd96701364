export const accounts = {
  title: 'Accounts',
  types: {
    cash: 'Cash box',
    bank: 'Bank',
    sarafi: 'Exchanger',
  },
  youOwe: 'You owe',
};
