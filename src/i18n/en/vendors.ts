export const vendors = {
  title: 'Vendors',
};
