import type { vendorProfile as english } from '../en/vendorProfile';

export const vendorProfile: typeof english = {
  title: 'فروشنده',
  totalSpent: 'مجموع مصارف',
  message: 'پیام',
  whatsAppUnavailable: 'واتساپ در دسترس نیست',
  noNumber: 'نمبر واتساپ ندارد',
  addNumber: 'افزودن نمبر',
  archivedNotice: 'این فروشنده آرشیف شده است. مصارف آن هنوز در مجموع‌ها حساب می‌شود.',
  archiveHint: 'در مصارف جدید نشان داده نمی‌شود.',
  archived: 'فروشنده آرشیف شد',
  unarchived: 'فروشنده از آرشیف کشیده شد',
  deleted: 'فروشنده حذف شد',
  deletion: {
    title: '{{name, isolate}} حذف شود؟',
    message: 'نام، نمبر و عکس این فروشنده از سرجمع پاک می‌شود. این کار برگشت ندارد.',
    confirm: 'حذف فروشنده',
  },
  empty: {
    title: 'هنوز مصرفی ثبت نشده',
    message: 'هر چه از این فروشنده بخرید، اینجا می‌آید.',
  },
};
