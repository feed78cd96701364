import type { Language } from './language';

export type Direction = 'ltr' | 'rtl';

/** Keeps a sign that follows it on the left of its digits in right-to-left text. */
export const LEFT_TO_RIGHT_MARK = '\u200e';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const FOREIGN_SCRIPT_PATTERNS: Record<Language, RegExp> = {
  fa: /[a-z0-9]/i,
  en: /[\u0590-\u08ff\ufb1d-\ufefc]/,
};

/** Layout style of a view that never mirrors, such as a keypad. */
export const LEFT_TO_RIGHT_LAYOUT = { direction: 'ltr' } as const;

export function getDirection(language: Language): Direction {
  return language === 'fa' ? 'rtl' : 'ltr';
}

/** Aligns a `Text` to the start edge. React Native swaps `left` and `right` for `Text` in a mirrored layout. */
export function getTextDirectionStyle(language: Language): { textAlign: 'left'; writingDirection: Direction } {
  return { textAlign: 'left', writingDirection: getDirection(language) };
}

/** Aligns a `TextInput` to the start edge. Unlike `Text`, it takes the physical side. */
export function getInputDirectionStyle(language: Language): {
  textAlign: 'left' | 'right';
  writingDirection: Direction;
} {
  return { textAlign: language === 'fa' ? 'right' : 'left', writingDirection: getDirection(language) };
}

/** Stops user text in the other script from reordering the `language` sentence around it. */
export function isolateText(text: string, language: Language): string {
  return FOREIGN_SCRIPT_PATTERNS[language].test(text) ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Keeps the groups of a phone number or the operands of an expression in left-to-right order. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Joins the non-empty `parts` of a caption. Dari uses a comma, because a middle dot reads as the digit zero. */
export function joinCaptionParts(parts: (string | null | undefined)[], language: Language): string {
  return parts.flatMap((part) => (part ? [isolateText(part, language)] : [])).join(language === 'fa' ? '، ' : ' · ');
}
