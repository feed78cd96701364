export const transfers = {
  title: 'Transfer',
};
