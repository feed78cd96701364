export const transfers = {
  title: 'Transfer',
  entryTitles: {
    deposit: 'From {{name, isolate}}',
    withdrawal: 'To {{name, isolate}}',
  },
};
