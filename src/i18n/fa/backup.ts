import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'بکاپ و بازیابی',
  restore: 'بازیابی از بکاپ',
  lastMade: {
    never: 'هنوز بکاپ نگرفته‌اید',
    today: 'آخرین بکاپ: امروز',
    yesterday: 'آخرین بکاپ: دیروز',
    daysAgo: 'آخرین بکاپ: {{dayCount, digits}} روز پیش',
  },
  reminder: {
    title: 'وقت بکاپ گرفتن است',
    message: 'یک ماه یا بیشتر است که تغییرات شما فقط در همین تلفون است.',
    action: 'بکاپ گرفتن',
    dismiss: 'حالا نه',
  },
};
