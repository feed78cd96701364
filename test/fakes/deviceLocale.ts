import type { Direction } from '@/src/shared/lib/direction';

export function createFakeLocale() {
  const reloadDirections: Direction[] = [];
  return {
    reloadDirections,
    getLanguageCode: () => 'en',
    getLayoutDirection: () => reloadDirections.at(-1) ?? 'ltr',
    reloadWithDirection: async (direction: Direction) => void reloadDirections.push(direction),
  };
}
