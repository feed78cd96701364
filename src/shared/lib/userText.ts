/** Bidi embeddings, overrides and isolates, the byte order mark, and unpaired surrogates. */
const UNSAFE_CHARACTER_PATTERN = /[\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu;

/**
 * Returns typed or pasted `text` as one trimmed line. Text with no visible character becomes empty.
 * The zero-width non-joiner stays, because Dari spelling needs it.
 */
export function normalizeUserText(text: string): string {
  const line = text
    .replace(UNSAFE_CHARACTER_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return /[^\p{Cf} ]/u.test(line) ? line : '';
}
