import type { MonthSpending } from '@/src/data/repositories/spending';

export const PLOT_HEIGHT = 128;

/** Keeps a month with very little spending distinct from a month with none. */
const MIN_BAR_HEIGHT = 3;

export interface BarSegment {
  categoryId: string;
  color: string;
  /** The distance from the top of the bar. */
  y: number;
  height: number;
}

export interface BarLayout {
  spending: MonthSpending;
  height: number;
  /** From top to bottom. Their heights add up to `height`. */
  segments: BarSegment[];
}

/** Returns the category ids by their total over all `months`, smallest first. */
function getStackingOrder(months: MonthSpending[]): string[] {
  const totalsByCategoryId = new Map<string, number>();
  for (const { category, total } of months.flatMap((month) => month.categories)) {
    totalsByCategoryId.set(category.id, (totalsByCategoryId.get(category.id) ?? 0) + total);
  }
  return [...totalsByCategoryId].sort(([, left], [, right]) => left - right).map(([categoryId]) => categoryId);
}

function stackSegments(spending: MonthSpending, stackingOrder: string[], barHeight: number): BarSegment[] {
  const segments: BarSegment[] = [];
  let y = 0;
  for (const categoryId of stackingOrder) {
    const share = spending.categories.find(({ category }) => category.id === categoryId);
    if (!share) continue;
    const height = (share.total / spending.total) * barHeight;
    segments.push({ categoryId, color: share.category.color, y, height });
    y += height;
  }
  return segments;
}

/** Returns one bar for each of `months`. Every bar stacks its categories in one order, so that months compare. */
export function buildBarLayouts(months: MonthSpending[], axisMaximum: number): BarLayout[] {
  const stackingOrder = getStackingOrder(months);
  return months.map((spending) => {
    // react-native-svg truncates a fractional height.
    const scaledHeight = Math.round((spending.total / axisMaximum) * PLOT_HEIGHT);
    const height = spending.total === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, scaledHeight);
    return { spending, height, segments: stackSegments(spending, stackingOrder, height) };
  });
}
