import type { journals as english } from '../en/journals';

export const journals: typeof english = {
  title: 'روزنامچه‌ها',
  openReports: 'راپورها',
  monthCount_one: '{{count, digits}} مصرف در ماه {{month}}',
  monthCount_other: '{{count, digits}} مصرف در ماه {{month}}',
  nothingSpent: 'در ماه {{month}} مصرفی ثبت نشده',
  moreCategories: '{{categoryCount, digits}} کتگوری دیگر',
  journalTitle: 'روزنامچه {{currency, isolate}}',
  search: 'جستجو در مصارف',
  correctedSearch: 'نمایش نتایج برای «{{query, isolate}}»',
  hasReceipt: 'عکس بل دارد',
  exportPdf: 'ساختن PDF',
  outsideRange_one: '{{count, digits}} مصرف در تاریخ‌های دیگر است.',
  outsideRange_other: '{{count, digits}} مصرف در تاریخ‌های دیگر است.',
  showAllTime: 'نمایش همه تاریخ‌ها',
  filters: {
    category: 'کتگوری',
    allCategories: 'همه کتگوری‌ها',
    allVendors: 'همه فروشندگان',
  },
  empty: {
    title: 'هنوز مصرفی ثبت نشده',
    message: 'هر چه به این واحد پول مصرف کنید، روز به روز اینجا می‌آید.',
    action: 'افزودن مصرف جدید',
  },
  noMatch: {
    title: 'مصرفی پیدا نشد',
    message: 'کلمه، تاریخ، کتگوری یا فروشنده دیگری را امتحان کنید.',
  },
};
