// Android prints with JavaScript off, so text cannot be measured. These estimates err towards too much space.

/** As a fraction of the font size. English and Dari prose both average about 0.47. */
const CHARACTER_WIDTH = 0.58;

/** Capitals, the widest letters and signs, and other scripts. The bidi and joining controls have no width. */
const WIDE_CHARACTER_PATTERN = /[A-Zmw@%سشصضطظ]|[^ -~\u0600-\u06ff\u200c-\u200f\u2066-\u2069]/g;

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

/** Returns the length of `word`, in which a wide character counts twice. */
function getWeightedLength(word: string): number {
  return word.length + (word.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** Counts lines as a browser wraps them: at a space, or inside a word that is longer than a line. */
export function estimateLineCount(text: string, charactersPerLine: number): number {
  let lineCount = 1;
  let lineLength = 0;
  for (const word of text.split(' ')) {
    const wordLength = getWeightedLength(word);
    if (lineLength > 0 && lineLength + wordLength > charactersPerLine) {
      lineCount += 1;
      lineLength = 0;
    }
    const breakCount = Math.max(0, Math.ceil(wordLength / charactersPerLine) - 1);
    lineCount += breakCount;
    lineLength += wordLength - breakCount * charactersPerLine + 1;
  }
  return lineCount;
}

/** Returns the height in CSS pixels that `text` needs in a box of `width`. */
export function estimateTextHeight(text: string, width: number, { fontSize, lineHeight }: TextMetrics): number {
  const charactersPerLine = Math.max(1, Math.floor(width / (fontSize * CHARACTER_WIDTH)));
  return estimateLineCount(text, charactersPerLine) * lineHeight;
}
