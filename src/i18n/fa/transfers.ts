import type { transfers as english } from '../en/transfers';

export const transfers: typeof english = {
  title: 'انتقال',
  entryTitles: {
    deposit: 'از {{name, isolate}}',
    withdrawal: 'به {{name, isolate}}',
  },
  accounts: {
    source: 'از حساب',
    destination: 'به حساب',
  },
  amounts: {
    source: 'مبلغ پرداختی',
    destination: 'مبلغ دریافتی',
  },
  exchange: 'تبادله {{figure}} {{unit, isolate}}',
  swap: 'تبدیل جای حساب‌ها',
  rate: '۱ {{baseUnit, isolate}} = {{rate}} {{quoteUnit, isolate}}',
  rateHint: 'برای دیدن نرخ، هر دو مبلغ را بنویسید',
  saved: 'انتقال ثبت شد',
  tooFewAccounts: {
    title: 'دو حساب لازم است',
    message: 'انتقال، پول را از یک حساب فعال به حساب دیگر می‌برد، مثلاً از صندوق به بانک.',
  },
  delete: {
    action: 'حذف انتقال',
    title: 'این انتقال حذف شود؟',
    message:
      'بیلانس {{sourceName, isolate}} به {{sourceBalance}} و بیلانس {{destinationName, isolate}} به {{destinationBalance}} می‌رسد. این کار برگشت ندارد.',
    done: 'انتقال حذف شد',
  },
};
