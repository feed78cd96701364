import { normalizeName } from './searchText';

/** Unicode places پ, چ, ژ, ک, گ and ی after the Arabic letters, and ه before و. */
const DARI_ALPHABET = 'ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی';
const DARI_LETTER_PATTERN = new RegExp(`[${DARI_ALPHABET}]`, 'g');
const PRIVATE_USE_AREA_START = 0xe000;

/** Returns a string whose code unit order is the alphabetical order of `name`. */
function buildSortKey(name: string): string {
  return normalizeName(name).replace(DARI_LETTER_PATTERN, (letter) =>
    String.fromCharCode(PRIVATE_USE_AREA_START + DARI_ALPHABET.indexOf(letter)),
  );
}

/** Returns `records` in alphabetical order, with Latin names before Dari names. */
export function sortByName<Named extends { name: string }>(records: Named[]): Named[] {
  return records
    .map((record) => ({ record, sortKey: buildSortKey(record.name) }))
    .sort((left, right) => {
      if (left.sortKey === right.sortKey) return 0;
      return left.sortKey < right.sortKey ? -1 : 1;
    })
    .map(({ record }) => record);
}
