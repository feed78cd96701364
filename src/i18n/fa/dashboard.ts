import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  title: 'صفحه اصلی',
  hideAmounts: 'پنهان کردن مبالغ',
  showAmounts: 'نمایش مبالغ',
  cashOnHand: 'موجودی نقد',
  subtotals: {
    cash: 'صندوق',
    bank: 'بانک',
    sarafi: 'صرافی',
  },
  noAccountInCurrency: 'به این واحد پول حساب فعال ندارید',
  addAccount: 'افزودن حساب جدید',
  spentInMonth: 'مصارف ماه {{month}}',
  noSpendingInMonth: 'در ماه {{month}} مصرفی ثبت نشده',
  spentThisMonth: 'مصارف این ماه',
  showAll: 'نمایش همه ({{count, digits}})',
  showFewer: 'نمایش کمتر',
  seeAll: 'دیدن همه',
  chart: {
    title: 'مصارف شش ماه اخیر',
    bar: '{{month}}: {{total}}',
    thousands: '{{figure}} هزار',
    millions: '{{figure}} میلیون',
    billions: '{{figure}} میلیارد',
  },
  empty: {
    title: 'دفتر خود را شروع کنید',
    message: 'صندوق، حساب بانکی یا صرافی را اضافه کنید و موجودی خود را در یک نگاه ببینید.',
    action: 'افزودن اولین حساب',
  },
  noExpenses: {
    title: 'ببینید پول کجا مصرف می‌شود',
    message: 'مصارف خود را ثبت کنید تا هر ماه را به تفکیک کتگوری اینجا ببینید.',
    action: 'افزودن مصرف جدید',
  },
};
