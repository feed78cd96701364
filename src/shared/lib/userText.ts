/** Bidi embeddings, overrides and isolates, the byte order mark, and unpaired surrogates. */
const UNSAFE_CHARACTER_PATTERN = /[\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu;

/** Matches from the first to the last character that is no space, zero-width separator or direction mark. */
const TRIMMED_TEXT_PATTERN = /[^ \u061c\u200b-\u200f](.*[^ \u061c\u200b-\u200f])?/;

/**
 * Returns typed or pasted `text` as one trimmed line. Text with no visible character becomes empty.
 * The zero-width non-joiner stays inside the text, because Dari spelling needs it.
 */
export function normalizeUserText(text: string): string {
  const line = text.replace(UNSAFE_CHARACTER_PATTERN, '').replace(/[\s\p{Cc}]+/gu, ' ');
  const trimmedLine = TRIMMED_TEXT_PATTERN.exec(line)?.[0] ?? '';
  return /[^\p{Cf} ]/u.test(trimmedLine) ? trimmedLine : '';
}
