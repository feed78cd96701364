// Android prints with JavaScript off, so text cannot be measured. These estimates err towards too much space.

// Advance widths in Vazirmatn, as fractions of the font size, rounded up.
const CHARACTER_WIDTH = 0.58;
const SPACE_WIDTH = 0.27;

/** The characters that differ from `CHARACTER_WIDTH`. A Dari letter is widest at the end of a word. */
const WIDTH_CORRECTIONS = [
  { pattern: /[fijlt.,اآ]|[بپتثنیل](?=\p{L})/gu, correction: -0.2 },
  { pattern: /[۰-۹جچحخ]|[نیقلعغم](?!\p{L})/gu, correction: 0.14 },
  { pattern: /[A-Zmw@%&#~سشصضطظ]/g, correction: 0.32 },
  { pattern: /[بپتثفکگسشصض](?!\p{L})/gu, correction: 0.38 },
  // Other scripts and emoji come from a system font.
  { pattern: /[^ -~\u0600-\u06ff\p{Cf}]/gu, correction: 0.6 },
];

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

function estimateWordWidth(word: string): number {
  return WIDTH_CORRECTIONS.reduce(
    (width, { pattern, correction }) => width + (word.match(pattern)?.length ?? 0) * correction,
    word.length * CHARACTER_WIDTH,
  );
}

/** Counts lines as a browser wraps them: at a space, or inside a word that is wider than a line. */
function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateWordWidth(word);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    const breakCount = Math.max(0, Math.ceil(wordWidth / lineWidth) - 1);
    lineCount += breakCount;
    usedWidth += wordWidth - breakCount * lineWidth + SPACE_WIDTH;
  }
  return lineCount;
}

/** Returns the height in CSS pixels that `text` needs in a box of `width`. */
export function estimateTextHeight(text: string, width: number, { fontSize, lineHeight }: TextMetrics): number {
  // A line that breaks inside a word leaves up to one character unused.
  return estimateLineCount(text, width / fontSize - CHARACTER_WIDTH) * lineHeight;
}
