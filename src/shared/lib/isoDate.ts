/** A local calendar day in Gregorian `YYYY-MM-DD` form. It never passes through UTC, and it sorts as text. */
export type IsoDate = string;

/** Both bounds are inclusive. Where a range is optional, null means all time. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export function convertToIsoDate(instant: Date): IsoDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of `date`. Midnight does not exist on some daylight-saving days. */
export function convertToLocalDate(date: IsoDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const localDate = convertToLocalDate(date);
  localDate.setDate(localDate.getDate() + dayCount);
  return convertToIsoDate(localDate);
}

export function areRangesEqual(left: DateRange | null, right: DateRange | null): boolean {
  return left?.start === right?.start && left?.end === right?.end;
}
