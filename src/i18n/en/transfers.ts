export const transfers = {
  title: 'Transfer',
  entryTitles: {
    deposit: 'From {{name, isolate}}',
    withdrawal: 'To {{name, isolate}}',
  },
  accounts: {
    source: 'From',
    destination: 'To',
  },
  amounts: {
    source: 'Amount sent',
    destination: 'Amount received',
  },
  exchange: 'Exchange of {{figure}} {{unit, isolate}}',
  swap: 'Swap the accounts',
  rate: '1 {{baseUnit, isolate}} = {{rate}} {{quoteUnit, isolate}}',
  rateHint: 'Enter both amounts to see the rate',
  saved: 'Transfer saved',
  tooFewAccounts: {
    title: 'You need two accounts',
    message: 'A transfer moves money between two active accounts, such as from a cash box to the bank.',
  },
  delete: {
    action: 'Delete transfer',
    title: 'Delete this transfer?',
    message:
      "{{sourceName, isolate}} will have {{sourceBalance}}, and {{destinationName, isolate}} will have {{destinationBalance}}. This can't be undone.",
    done: 'Transfer deleted',
  },
};
