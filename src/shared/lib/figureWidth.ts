/** Advance widths in Vazirmatn ExtraBold, as fractions of the font size, rounded up. */
const DIGIT_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.36;

/** Returns the largest font size, up to `maxFontSize`, at which `figure` fits on one line of `availableWidth`. */
export function getFittingFontSize(figure: string, availableWidth: number, maxFontSize: number): number {
  const separatorCount = figure.match(/[.,٫٬]/g)?.length ?? 0;
  const relativeWidth = (figure.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
  return Math.max(1, Math.min(maxFontSize, Math.floor(availableWidth / relativeWidth)));
}
