export const expenses = {
  title: 'Expense',
};
