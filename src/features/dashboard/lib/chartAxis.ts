import type { TFunction } from 'i18next';

import { formatDecimal } from '@/src/shared/lib/digits';
import type { Language } from '@/src/shared/lib/language';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 3, 4, 5];

const ABBREVIATIONS = [
  { name: 'billions', divisor: 1e9 },
  { name: 'millions', divisor: 1e6 },
  { name: 'thousands', divisor: 1e3 },
] as const;

/** Returns evenly spaced round amounts in minor units, from zero to the first one that reaches `maxAmount`. */
export function getAxisTicks(maxAmount: number, decimals: number): number[] {
  const minStep = Math.max(Math.ceil(maxAmount / MAX_INTERVAL_COUNT), 10 ** decimals);
  const magnitude = 10 ** (String(minStep).length - 1);
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxAmount / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Formats `tick`, in minor units, as `500`, `1.5k` or `۵۰ هزار`. */
export function formatAxisTick(tick: number, decimals: number, language: Language, t: TFunction): string {
  const majorUnits = tick / 10 ** decimals;
  const abbreviation = ABBREVIATIONS.find(({ divisor }) => majorUnits >= divisor);
  if (!abbreviation) return formatDecimal(majorUnits, language);
  const figure = formatDecimal(majorUnits / abbreviation.divisor, language);
  return t(`dashboard.chart.${abbreviation.name}`, { figure });
}
