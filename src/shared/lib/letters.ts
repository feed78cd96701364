/** Each Dari letter, with the Arabic, Urdu and Pashto letters that are typed for it. */
const LETTER_VARIANTS = {
  ی: 'يىېۍےئ',
  ک: 'ك',
  گ: 'ګ',
  ه: 'ةۀہھە',
  ا: 'ٱ',
  ت: 'ټٹ',
  د: 'ډڈ',
  ر: 'ړڑ',
  ن: 'ڼ',
  ش: 'ښ',
  ژ: 'ږ',
  چ: 'څ',
  ج: 'ځ',
};

const LETTERS_BY_VARIANT = new Map(
  Object.entries(LETTER_VARIANTS).flatMap(([letter, variants]) => [...variants].map((variant) => [variant, letter])),
);
const VARIANT_PATTERN = new RegExp(`[${Object.values(LETTER_VARIANTS).join('')}]`, 'g');

/** Replaces each Arabic, Urdu or Pashto variant in `text` with its Dari letter. */
export function convertToDariLetters(text: string): string {
  return text.replace(VARIANT_PATTERN, (variant) => LETTERS_BY_VARIANT.get(variant) ?? variant);
}
