import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  title: 'حساب‌ها',
  types: {
    cash: 'صندوق',
    bank: 'بانک',
    sarafi: 'صرافی',
  },
  groups: {
    cash: 'صندوق‌ها',
    bank: 'بانک‌ها',
    sarafi: 'صرافی‌ها',
  },
  youOwe: 'شما قرضدار هستید',
  openingBalance: 'بیلانس ابتدایی',
  empty: {
    title: 'پول شما کجاست؟',
    message: 'صندوق، حساب بانکی و صرافی خود را اضافه کنید و بیلانس آن‌ها را اینجا ببینید.',
    action: 'افزودن حساب جدید',
  },
  form: {
    newTitle: 'حساب جدید',
    editTitle: 'اصلاح حساب',
    type: 'نوع حساب',
    sign: 'علامت بیلانس ابتدایی',
    signs: {
      positive: 'مثبت',
      negative: 'منفی',
    },
    exchangerSigns: {
      positive: 'پولم نزد صراف است',
      negative: 'من قرضدار هستم',
    },
    openingDate: 'تاریخ افتتاح',
    saved: 'حساب ثبت شد',
  },
  detail: {
    title: 'حساب',
    balance: 'بیلانس',
    thisMonth: 'این ماه:',
    noEntriesThisMonth: 'این ماه معامله ندارد',
    deposit: 'دریافت',
    withdraw: 'برداشت',
    deposit_sarafi: 'رسید',
    withdraw_sarafi: 'برد',
    statement: 'صورت حساب',
  },
  archive: {
    title: '{{name, isolate}} آرشیف شود؟',
    message:
      'بیلانس آن، {{balance}}، دیگر در موجودی نقد حساب نمی‌شود. معاملات آن می‌ماند و هر وقت خواستید آن را از آرشیف بکشید.',
    debtMessage: 'بیلانس آن، {{balance}}، دیگر از موجودی نقد کم نمی‌شود، اما قرض تصفیه نشده است. معاملات آن می‌ماند.',
    action: 'آرشیف کردن حساب',
    done: 'حساب آرشیف شد',
    undone: 'حساب از آرشیف کشیده شد',
  },
  delete: {
    title: '{{name, isolate}} حذف شود؟',
    message: 'این حساب معامله ندارد. این کار برگشت ندارد.',
    messageWithEntries_one:
      '{{count, digits}} معامله آن هم حذف می‌شود. این کار برگشت ندارد. مصارف و بیلانس حساب‌های دیگر تغییر نمی‌کند.',
    messageWithEntries_other:
      '{{count, digits}} معامله آن هم حذف می‌شود. این کار برگشت ندارد. مصارف و بیلانس حساب‌های دیگر تغییر نمی‌کند.',
    action: 'حذف حساب',
    actionWithEntries_one: 'حذف حساب و {{count, digits}} معامله',
    actionWithEntries_other: 'حذف حساب و {{count, digits}} معامله',
    done: 'حساب حذف شد',
  },
};
