import { convertToAsciiDigits } from './digits';
import { convertToDariLetters } from './letters';

const WRITTEN_WORD_PATTERN = /[\p{L}\p{M}]+/gu;

/** Returns the normalized words of `text`. A word is a number, a run of letters or one emoji, so `5kg` is two. */
export function getSearchWords(text: string): string[] {
  const normalized = convertToDariLetters(convertToAsciiDigits(text.normalize('NFKD')))
    .replaceAll('\u200c', ' ')
    .replace(/[\p{M}\p{Cf}\u0640\u0621]/gu, '')
    .replace(/(\d)[,،٬](?=(\d{2}[,،٬])*\d{3}(?!\d))/g, '$1')
    .replaceAll('٫', '.')
    .toLowerCase();
  return normalized.match(/\d+\.\d+|\p{N}+|\p{L}+|\p{So}/gu) ?? [];
}

/** Returns the stored form of `text`: a space precedes every word, so a word prefix is the substring ` prefix`. */
export function buildSearchText(text: string): string {
  return getSearchWords(text)
    .map((word) => ` ${word}`)
    .join('');
}

/** Returns true when every word of `query` is a prefix of a word of `text`. */
export function matchesSearch(text: string, query: string): boolean {
  const searchText = buildSearchText(text);
  return getSearchWords(query).every((word) => searchText.includes(` ${word}`));
}

/** Returns the word of `text` whose normalized form is `searchWord`, spelled as in `text`. */
export function findWrittenWord(text: string, searchWord: string): string | undefined {
  return text.match(WRITTEN_WORD_PATTERN)?.find((word) => getSearchWords(word).join(' ') === searchWord);
}

/** Replaces each word of `text` whose normalized form is a key of `replacements`, and keeps the rest as written. */
export function replaceWrittenWords(text: string, replacements: ReadonlyMap<string, string>): string {
  return text.replace(WRITTEN_WORD_PATTERN, (word) => replacements.get(getSearchWords(word).join(' ')) ?? word);
}

/** Ignores case, punctuation and keyboard variants of a letter. A name of punctuation alone is kept. */
export function normalizeName(name: string): string {
  return buildSearchText(name) || name;
}
