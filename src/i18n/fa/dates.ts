import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: 'امروز',
  yesterday: 'دیروز',
  relativeDate: '{{day}}، {{date}}',
  range: '{{start}} تا {{end}}',
  year: 'سال {{year}}',
  previousMonth: 'ماه قبلی',
  nextMonth: 'ماه بعدی',
  previousYear: 'سال قبلی',
  nextYear: 'سال بعدی',
  jumpHint: 'انتخاب ماه و سال',
  chooseFirstDay: 'یا روز اول را انتخاب کنید',
  chooseLastDay: 'از {{start}}. حالا روز آخر را انتخاب کنید',
  wholeMonth: 'تمام ماه {{month}}',
  futureNotice: 'این تاریخ هنوز نرسیده، اما از همین حالا در بیلانس حساب می‌شود.',
  presets: {
    thisMonth: 'این ماه',
    lastMonth: 'ماه گذشته',
    thisYear: 'امسال',
    allTime: 'همه تاریخ‌ها',
  },
};
