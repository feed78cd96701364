import type { vendors as english } from '../en/vendors';

export const vendors: typeof english = {
  title: 'فروشندگان',
  label: 'فروشنده',
  add: 'افزودن فروشنده',
  newTitle: 'فروشنده جدید',
  editTitle: 'اصلاح فروشنده',
  saved: 'فروشنده ثبت شد',
  search: 'جستجو در فروشندگان',
  none: 'بدون فروشنده',
  hiddenCount_one: '{{count, digits}} فروشنده دیگر را با جستجو پیدا کنید.',
  hiddenCount_other: '{{count, digits}} فروشنده دیگر را با جستجو پیدا کنید.',
  empty: {
    title: 'هنوز فروشنده‌ای ندارید',
    message: 'کسانی را که از آن‌ها خرید می‌کنید اضافه کنید تا مصرف هر کدام را ببینید و در واتساپ پیام بدهید.',
  },
  noMatch: {
    title: 'فروشنده‌ای پیدا نشد',
    message: 'املای نام را ببینید یا با نمبر واتساپ جستجو کنید.',
  },
  allArchived: {
    title: 'فروشنده فعال ندارید',
    message: 'همه فروشندگان شما آرشیف شده‌اند. آرشیف را ببینید یا فروشنده جدید اضافه کنید.',
  },
  photo: {
    title: 'عکس فروشنده',
    add: 'افزودن عکس',
    change: 'تغییر عکس',
  },
  whatsApp: {
    label: 'نمبر واتساپ',
    hint: 'اختیاری است. نمبر خارجی را با + و کود کشور شروع کنید.',
    result: 'به این شکل ثبت می‌شود: {{number}}',
  },
};
