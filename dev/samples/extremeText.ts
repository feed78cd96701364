import { TEXT_LIMITS } from '@/src/data/fields';

/** Repeats `phrase` up to `length` characters. */
function repeatToLength(phrase: string, length: number): string {
  return phrase.padEnd(length, ` ${phrase}`).trimEnd();
}

const en = {
  shopName: repeatToLength('Shamshad Brothers wholesale grocery and dried fruit company', TEXT_LIMITS.reportHeaderName),
  bank: repeatToLength('Current account at the Shahr-e Naw main branch in Kabul city', TEXT_LIMITS.accountName),
  exchanger: repeatToLength('Haji Abdul Rahman and sons money exchange, at Sarai Shahzada', TEXT_LIMITS.accountName),
  cashBox: 'Safe',
  vendor: repeatToLength('Karimzada international flour, rice and cooking oil importer', TEXT_LIMITS.vendorName),
  supplier: 'Supplier',
  category: repeatToLength('Warehouse maintenance and security costs', TEXT_LIMITS.categoryName),
  currency: repeatToLength('Kuwaiti dinar held for overseas partners', TEXT_LIMITS.currencyName),
  note: repeatToLength('Settlement of the whole winter order, with freight and customs.', TEXT_LIMITS.note),
};

const fa: typeof en = {
  shopName: repeatToLength(
    'شرکت عمده‌فروشی مواد خوراکه و میوه خشک برادران شمشاد در کابل',
    TEXT_LIMITS.reportHeaderName,
  ),
  bank: repeatToLength('حساب جاری شرکت در نمایندگی مرکزی شهر نو در مرکز ولایت کابل', TEXT_LIMITS.accountName),
  exchanger: repeatToLength('خدمات پولی حاجی عبدالرحمن و پسران در منزل دوم سرای شهزاده', TEXT_LIMITS.accountName),
  cashBox: 'سیف',
  vendor: repeatToLength('واردکننده بین‌المللی آرد، برنج و روغن برادران کریم‌زاده هرات', TEXT_LIMITS.vendorName),
  supplier: 'تاجر',
  category: repeatToLength('حفظ و مراقبت و امنیت گدام‌های مرکزی شرکت', TEXT_LIMITS.categoryName),
  currency: repeatToLength('دینار کویتی امانت شریکان در خارج از کشور', TEXT_LIMITS.currencyName),
  note: repeatToLength('تصفیه تمام فرمایش زمستان همراه با کرایه و محصول گمرک.', TEXT_LIMITS.note),
};

export const EXTREME_TEXT = { en, fa };
