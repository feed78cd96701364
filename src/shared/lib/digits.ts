import { LEFT_TO_RIGHT_MARK } from './direction';
import type { Language } from './language';

const DARI_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export const DECIMAL_SEPARATORS: Record<Language, string> = { fa: '٫', en: '.' };
const GROUP_SEPARATORS: Record<Language, string> = { fa: '٬', en: ',' };

/** Converts Arabic-Indic (U+0660–0669) and Dari (U+06F0–06F9) digits to ASCII. */
export function convertToAsciiDigits(text: string): string {
  // Both blocks start at a multiple of 16, so the low four bits are the digit value.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Converts the ASCII digits of `value` to the digits of `language`. */
export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  return language === 'fa' ? text.replace(/\d/g, (digit) => DARI_DIGITS.charAt(Number(digit))) : text;
}

/** Formats an unsigned ASCII decimal such as `1300.5` with the digits and separators of `language`. */
export function formatDecimal(decimal: string | number, language: Language): string {
  const [whole = '', fraction] = String(decimal).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
  return localizeDigits(fraction === undefined ? grouped : grouped + DECIMAL_SEPARATORS[language] + fraction, language);
}

/** Formats `ratio` (0 to 1) as a whole percentage. */
export function formatPercentage(ratio: number, language: Language): string {
  const figure = localizeDigits(Math.round(ratio * 100), language);
  // Without the mark, the sign moves to the other side of a figure that follows a Dari word.
  return language === 'fa' ? `${LEFT_TO_RIGHT_MARK}${figure}٪` : `${figure}%`;
}
