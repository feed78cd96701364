/** Each colour has a contrast of at least 3:1 on the light and the dark surface. */
export const CATEGORY_COLORS = {
  green: '#1F9D6B',
  blue: '#3B7DDD',
  amber: '#C77E00',
  orange: '#E2603A',
  purple: '#9466DB',
  pink: '#D6518F',
  teal: '#1497A8',
  olive: '#7C9420',
  brown: '#A6744A',
  grey: '#748794',
} as const;

/** Returns the first of the category colours that occur least often in `usedColors`. */
export function getLeastUsedColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((usedColor) => usedColor === color).length;
  return Object.values(CATEGORY_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** Returns `hexColor` (`#RRGGBB`) at 15% opacity, as the background of an icon in that colour. */
export function getTint(hexColor: string): string {
  return `${hexColor}26`;
}
