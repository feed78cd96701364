export const journals = {
  title: 'Journals',
};
