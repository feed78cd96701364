import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns `text` in E.164 form, an empty string if it is blank, or null if it is not one valid number. */
export function parsePhoneNumber(text: string): string | null {
  // Contact apps wrap a copied number in direction marks and space it with unusual spaces.
  const plainText = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (plainText === '') return '';
  const phoneNumber = parsePhoneNumberFromString(plainText, 'AF');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
