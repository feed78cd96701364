import type { Vendor } from '@/src/data/records';
import { getSearchWords, matchesSearch } from '@/src/shared/lib/searchText';

/** Returns the vendors whose name matches `query`, or whose WhatsApp number contains its digits. */
export function searchVendors(vendors: Vendor[], query: string): Vendor[] {
  const words = getSearchWords(query);
  if (words.length === 0) return vendors;

  // A number is typed with leading zeros that its E.164 form lacks.
  const digits = words.join('').match(/^0*([1-9]\d*)$/)?.[1];
  return vendors.filter(
    ({ name, whatsapp }) => matchesSearch(name, query) || (digits !== undefined && whatsapp.includes(digits)),
  );
}
