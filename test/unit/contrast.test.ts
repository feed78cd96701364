import { CATEGORY_COLORS } from '@/src/theme/categoryColors';
import { type ColorName, COLORS } from '@/src/theme/colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const PAGE_TEXT_COLORS: ColorName[] = ['text', 'secondaryText', 'primary', 'positive', 'negative', 'warning'];

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['background', PAGE_TEXT_COLORS],
  ['surface', PAGE_TEXT_COLORS],
  ['primaryTint', ['text', 'secondaryText', 'primary']],
  ['raisedSurface', ['text']],
  ['primary', ['onPrimary']],
  ['accent', ['onAccent']],
  ['negative', ['onNegative']],
  ['brandSurface', ['onBrand', 'onBrandSecondary', 'onBrandNegative', 'accent']],
  ['negativeTint', ['negative']],
  ['warningTint', ['warning']],
];

const TEXT_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, foregrounds]) =>
  foregrounds.map((foreground) => [foreground, background] as const),
);

describe.each(Object.entries(COLORS))('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(CATEGORY_COLORS))('the %s category colour has a contrast of at least 3', (_, hexColor) => {
    expect(getContrastRatio(hexColor, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
