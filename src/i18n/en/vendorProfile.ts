export const vendorProfile = {
  title: 'Vendor',
};
