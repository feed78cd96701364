import type { journals as english } from '../en/journals';

export const journals: typeof english = {
  title: 'روزنامچه‌ها',
};
