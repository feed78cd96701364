import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  sources: {
    camera: 'گرفتن عکس',
    library: 'انتخاب از گالری',
  },
  remove: 'حذف عکس',
  position: 'عکس {{number, digits}} از {{total, digits}}',
  zoomHint: 'با دو انگشت یا دو بار لمس، عکس را کلان کنید',
  attachFailed: 'عکس اضافه نشد. جای خالی تلفون را ببینید یا عکس دیگری انتخاب کنید.',
  missing: {
    title: 'این عکس پیدا نشد',
    message: 'فایل آن خراب شده یا دیگر در این تلفون نیست. می‌توانید آن را حذف و عکس دیگری اضافه کنید.',
  },
  cameraDenied: {
    title: 'اجازه کمره داده نشده است',
    message: 'برای گرفتن عکس، در تنظیمات تلفون به سرجمع اجازه کمره بدهید. بدون عکس هم می‌توانید ثبت کنید.',
    action: 'باز کردن تنظیمات',
  },
  interrupted: {
    title: 'عکس را دوباره اضافه کنید',
    message: 'تلفون پیش از رسیدن عکس، سرجمع را بست. هر چه نوشته بودید سر جایش است.',
  },
  skip: 'ادامه بدون عکس',
};
