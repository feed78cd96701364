// Corrects the words of a search, not its rows: fuzzy row matching would add unrelated expenses to a total.
import { and, desc, eq, or, sql } from 'drizzle-orm';
import Fuse from 'fuse.js/basic';

import { findWrittenWord, getSearchWords, replaceWrittenWords } from '@/src/shared/lib/searchText';

import type { Orm } from '../database';
import { hasRows } from '../expressions';
import { expenses } from '../schema';
import { type ExpenseFilter, hasSearchSubstring, type SearchableNames } from './expenseFilter';

/** A word with a digit is never corrected, and a shorter word is one edit away from too many others. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,}$/u;

/** Edits per character of a padded word: one edit in 3 or 4 letters, two in 5 to 7. */
const MAX_EDIT_RATIO = 0.3;

/** Bounds the text that the JavaScript thread splits into words, however long the journal is. */
const MAX_CANDIDATE_ROW_COUNT = 3000;

/** Fuse matches substrings. With a space at each end, a word's boundaries count too. */
function padWord(word: string): string {
  return ` ${word} `;
}

/** Returns the distinct words of `searchText`, most frequent first. */
function buildVocabulary(searchText: string): string[] {
  const counts = new Map<string, number>();
  for (const word of searchText.split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts].sort(([, leftCount], [, rightCount]) => rightCount - leftCount).map(([word]) => word);
}

/** Among equally close words, the earliest in `vocabulary` wins. */
function findClosestWord(word: string, vocabulary: string[]): string | undefined {
  const candidates = vocabulary.filter((candidate) => CORRECTABLE_WORD_PATTERN.test(candidate)).map(padWord);
  const fuse = new Fuse(candidates, { threshold: MAX_EDIT_RATIO, ignoreLocation: true, ignoreFieldNorm: true });
  return fuse.search(padWord(word))[0]?.item.trim();
}

/** A mistyped word nearly always keeps its first or its last two letters, so only the newest such descriptions are read. */
async function selectCandidateSearchText(orm: Orm, currencyCode: string, word: string): Promise<string> {
  const sharesLetters = or(hasSearchSubstring(` ${word.slice(0, 2)}`), hasSearchSubstring(word.slice(-2)));
  const candidates = orm
    .select({ searchText: expenses.searchText })
    .from(expenses)
    .where(and(eq(expenses.currencyCode, currencyCode), sharesLetters))
    .orderBy(desc(expenses.date))
    .limit(MAX_CANDIDATE_ROW_COUNT)
    .as('candidates');
  const [row] = await orm
    .select({ searchText: sql<string | null>`group_concat(${candidates.searchText}, '')` })
    .from(candidates);
  return row?.searchText ?? '';
}

async function selectDescriptionWithWord(orm: Orm, currencyCode: string, word: string): Promise<string> {
  const hasWholeWord = sql`instr(${expenses.searchText} || ' ', ${padWord(word)}) > 0`;
  const [row] = await orm
    .select({ description: expenses.description })
    .from(expenses)
    .where(and(eq(expenses.currencyCode, currencyCode), hasWholeWord))
    .limit(1);
  return row?.description ?? '';
}

/** Returns the replacement of `word` as the user once wrote it, since a normalized word can look misspelled. */
async function findCorrection(
  orm: Orm,
  currencyCode: string,
  word: string,
  { categories, vendors }: SearchableNames,
): Promise<string | undefined> {
  const names = [...categories, ...vendors];
  const namesSearchText = names.map(({ searchText }) => searchText).join('');
  const hasWordPrefix = and(eq(expenses.currencyCode, currencyCode), hasSearchSubstring(` ${word}`));
  if (namesSearchText.includes(` ${word}`) || (await hasRows(orm, expenses, hasWordPrefix))) return undefined;

  const vocabulary = buildVocabulary((await selectCandidateSearchText(orm, currencyCode, word)) + namesSearchText);
  const closestWord = findClosestWord(word, vocabulary);
  if (closestWord === undefined) return undefined;
  return (
    findWrittenWord(names.map(({ name }) => name).join(' '), closestWord) ??
    findWrittenWord(await selectDescriptionWithWord(orm, currencyCode, closestWord), closestWord)
  );
}

/**
 * Returns `searchQuery` with its mistyped words replaced, or null if there are none. The vocabulary is the whole
 * journal's, so a word that only the range, category or vendor excludes is not taken for a typo.
 */
export async function correctSearchQuery(
  orm: Orm,
  { currencyCode, searchQuery }: ExpenseFilter,
  names: SearchableNames,
): Promise<string | null> {
  const words = getSearchWords(searchQuery).filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  const corrections = new Map<string, string>();
  for (const word of new Set(words)) {
    const correction = await findCorrection(orm, currencyCode, word, names);
    if (correction !== undefined) corrections.set(word, correction);
  }
  return corrections.size === 0 ? null : replaceWrittenWords(searchQuery, corrections).trim();
}
