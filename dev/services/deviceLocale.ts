import type { DeviceLocale } from '@/src/services/deviceLocale';
import type { Direction } from '@/src/shared/lib/direction';

const DIRECTION_KEY = 'layoutDirection';

export function saveLayoutDirection(direction: Direction): void {
  localStorage.setItem(DIRECTION_KEY, direction);
}

export const browserLocale: DeviceLocale = {
  getLanguageCode: () => navigator.language.split('-')[0] ?? null,
  getLayoutDirection: () => (localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr'),
  async reloadWithDirection(direction) {
    saveLayoutDirection(direction);
    window.location.replace('/');
  },
};
