import { localizeDigits } from '@/src/shared/lib/digits';
import { isolateLeftToRight } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';

/** Returns an E.164 `phoneNumber` in the digits of `language`, with its plus sign on the left. */
export function formatPhoneNumber(phoneNumber: string, language: Language): string {
  return isolateLeftToRight(localizeDigits(phoneNumber, language));
}
