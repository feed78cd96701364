import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  title: 'حساب‌ها',
  types: {
    cash: 'صندوق',
    bank: 'بانک',
    sarafi: 'صرافی',
  },
  youOwe: 'شما قرضدار هستید',
};
