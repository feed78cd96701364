import type { transfers as english } from '../en/transfers';

export const transfers: typeof english = {
  title: 'انتقال',
  entryTitles: {
    deposit: 'از {{name, isolate}}',
    withdrawal: 'به {{name, isolate}}',
  },
};
