export const DATE_PRECISIONS = ['year', 'month', 'day'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

/** Whether this is `1962`, `1962-07` or `1962-07-14`, and names a day that exists. */
export function isCalendarText(text: string): boolean {
  const parts = /^([12]\d{3})(?:-(\d\d)(?:-(\d\d))?)?$/.exec(text);
  if (!parts) return false;
  const [year, month, day] = parts.slice(1).map(part => Number(part ?? 1));
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

export function precisionOf(calendarText: string): DatePrecision {
  return DATE_PRECISIONS[calendarText.split('-').length - 1];
}
