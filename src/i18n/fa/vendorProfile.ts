import type { vendorProfile as english } from '../en/vendorProfile';

export const vendorProfile: typeof english = {
  title: 'فروشنده',
};
