// Intl output differs between operating systems and uses Iranian month names, so the names come from these tables.
import type { Calendar, CalendarMonth } from './calendar';
import type { Language } from './language';

const MONTH_NAMES: Record<Calendar, Record<Language, string[]>> = {
  gregorian: {
    en: 'January February March April May June July August September October November December'.split(' '),
    fa: 'جنوری فبروری مارچ اپریل می جون جولای اگست سپتمبر اکتوبر نومبر دسمبر'.split(' '),
  },
  solarHijri: {
    en: 'Hamal Sawr Jawza Saratan Asad Sunbula Mizan Aqrab Qaws Jadi Dalw Hut'.split(' '),
    fa: 'حمل ثور جوزا سرطان اسد سنبله میزان عقرب قوس جدی دلو حوت'.split(' '),
  },
};

const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  fa: 'یکشنبه دوشنبه سه‌شنبه چهارشنبه پنجشنبه جمعه شنبه'.split(' '),
};

function getNameAt(names: string[], index: number): string {
  const name = names[index];
  if (name === undefined) throw new RangeError(`index must be 0 to ${names.length - 1}, received ${index}`);
  return name;
}

export function getMonthName({ calendar, month }: CalendarMonth, language: Language): string {
  return getNameAt(MONTH_NAMES[calendar][language], month - 1);
}

/** Only English Gregorian month names have an abbreviation. */
export function getShortMonthName(month: CalendarMonth, language: Language): string {
  const name = getMonthName(month, language);
  return language === 'en' && month.calendar === 'gregorian' ? name.slice(0, 3) : name;
}

/** `weekdayIndex` is 0 for Sunday, as in `Date.getDay`. */
export function getWeekdayName(weekdayIndex: number, language: Language): string {
  return getNameAt(WEEKDAY_NAMES[language], weekdayIndex);
}
