import type { Direction } from '@/src/shared/lib/direction';

export interface DeviceLocale {
  /** Returns the ISO 639 code of the phone's first language. */
  getLanguageCode(): string | null;
  /** Returns the native layout direction, which is fixed until the app reloads. */
  getLayoutDirection(): Direction;
  /** Close the database first: a reload on Android leaves its connection open. */
  reloadWithDirection(direction: Direction): Promise<void>;
}
