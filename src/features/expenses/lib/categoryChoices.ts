import type { Category } from '@/src/data/records';

/** Orders `categories` as in `idsByUsage`. Unused categories follow, in their own order. */
export function sortCategoriesByUsage(categories: Category[], idsByUsage: string[]): Category[] {
  const getRank = ({ id }: Category): number => (idsByUsage.includes(id) ? idsByUsage.indexOf(id) : idsByUsage.length);
  return [...categories].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the first `maxCount` categories. A selected category from further down replaces the last of them. */
export function getChipCategories(categories: Category[], selectedId: string, maxCount: number): Category[] {
  const selectedCategory = categories.slice(maxCount).find(({ id }) => id === selectedId);
  return selectedCategory ? [...categories.slice(0, maxCount - 1), selectedCategory] : categories.slice(0, maxCount);
}
