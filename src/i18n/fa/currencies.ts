import type { currencies as english } from '../en/currencies';

export const currencies: typeof english = {
  title: 'واحدهای پول',
};
