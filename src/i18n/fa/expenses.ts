import type { expenses as english } from '../en/expenses';

export const expenses: typeof english = {
  newTitle: 'مصرف جدید',
  editTitle: 'اصلاح مصرف',
  description: 'شرح',
  saveAndAddAnother: 'ثبت و بعدی',
  saved: 'مصرف ثبت شد',
  category: {
    label: 'کتگوری',
    more: 'بیشتر',
    create: 'کتگوری جدید',
  },
  payment: {
    label: 'پرداخت از',
    none: 'بدون حساب',
    noneHint: 'هیچ بیلانسی تغییر نمی‌کند',
    noAccounts: 'هنوز به این واحد پول حسابی ندارید.',
    dropped: '{{name, isolate}} بعد از این تاریخ افتتاح شده است، پس این مصرف از آن کم نمی‌شود.',
  },
  receipts: {
    add: 'افزودن عکس بل',
    name: 'عکس بل {{number, digits}}',
    title: 'عکس بل',
  },
  delete: {
    action: 'حذف مصرف',
    title: 'این مصرف حذف شود؟',
    message: 'از روزنامچه و مجموع مصارف کم می‌شود. این کار برگشت ندارد.',
    paidMessage: 'مبلغ {{amount}} دوباره به {{name, isolate}} اضافه می‌شود. این کار برگشت ندارد.',
    done: 'مصرف حذف شد',
  },
};
