import type { currencies as english } from '../en/currencies';

export const currencies: typeof english = {
  title: 'واحدهای پول',
  hint: 'هر واحد پول روزنامچه و مجموع جداگانه دارد. سرجمع مبالغ را به واحد پول دیگر تبدیل نمی‌کند.',
  add: 'افزودن واحد پول',
  newTitle: 'واحد پول جدید',
  editTitle: 'اصلاح واحد پول',
  saved: 'واحد پول ثبت شد',
  presets: 'اسعار رایج',
  freeEntry: 'یا واحد پول دیگری بنویسید',
  code: 'کود',
  symbol: 'علامت یا نام کوتاه (اختیاری)',
  decimals: 'خانه‌های اعشاری',
  decimalCount_one: '{{count, digits}} خانه اعشاری',
  decimalCount_other: '{{count, digits}} خانه اعشاری',
  example: 'مثلاً {{figure}}',
  inUse: 'این واحد پول در یک حساب یا مصرف استفاده شده است، پس حذف نمی‌شود و کود و خانه‌های اعشاری آن تغییر نمی‌کند.',
  onlyCurrency: 'این یگانه واحد پول شماست و حذف نمی‌شود.',
  delete: {
    action: 'حذف واحد پول',
    title: '{{name, isolate}} حذف شود؟',
    message: 'در هیچ حساب یا مصرفی استفاده نشده است. هر وقت بخواهید می‌توانید دوباره اضافه کنید.',
    done: 'واحد پول حذف شد',
  },
};
