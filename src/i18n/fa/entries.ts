import type { entries as english } from '../en/entries';

export const entries: typeof english = {
  title: 'معامله',
  kind: 'نوع معامله',
  kinds: {
    deposit: 'دریافت',
    withdrawal: 'برداشت',
    deposit_sarafi: 'رسید',
    withdrawal_sarafi: 'برد',
  },
  expense: 'مصرف',
  saved: '{{kind}} ثبت شد',
  balanceAfter: 'بیلانس بعد از معامله:',
  negativeWarning: 'با این معامله بیلانس منفی می‌شود. باز هم می‌توانید ثبت کنید.',
  alreadyNegativeWarning: 'با این معامله بیلانس {{name, isolate}} بیشتر منفی می‌شود. باز هم می‌توانید ثبت کنید.',
  namedNegativeWarning: 'با این معامله بیلانس {{name, isolate}} منفی می‌شود. باز هم می‌توانید ثبت کنید.',
  datedNegativeWarning:
    'با این معامله بیلانس {{name, isolate}} در {{date}} به {{balance}} می‌رسد. باز هم می‌توانید ثبت کنید.',
  openingDateNotice:
    '{{name, isolate}} در {{openingDate}} افتتاح شده است. با ثبت، تاریخ افتتاح به عقب می‌رود و بیلانس آن {{balance}} می‌شود.',
  empty: {
    title: 'هنوز معامله‌ای نیست',
    message: 'هر دریافت و برداشت با بیلانس بعد از آن اینجا دیده می‌شود.',
    action: 'افزودن اولین معامله',
  },
  delete: {
    action: 'حذف معامله',
    title: 'این معامله حذف شود؟',
    message: 'بیلانس {{balance}} می‌شود. این کار برگشت ندارد.',
    done: 'معامله حذف شد',
  },
};
