import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { vendorSchema } from '@/src/data/records';

/** Returns `text` in E.164 form, an empty string if it is blank, or null if it is not one valid number. */
export function parsePhoneNumber(text: string): string | null {
  // Contact apps wrap a copied number in direction marks and space it with unusual spaces.
  const plainText = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (plainText === '') return '';
  const phoneNumber = parsePhoneNumberFromString(plainText, 'AF');
  if (!phoneNumber?.isValid()) return null;
  // libphonenumber accepts some national numbers that are too long for E.164.
  return vendorSchema.shape.whatsapp.safeParse(phoneNumber.number).data ?? null;
}
