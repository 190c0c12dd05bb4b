import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a `YYYY-MM-DD` date; `new Date(text)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns "today", "yesterday", "6 Jan", or "19 Nov 2026" for a date in another year. */
export function formatRelativeDate(calendarDate: string, today: string): string {
  const date = parseCalendarDate(calendarDate);
  const todayDate = parseCalendarDate(today);
  const ageInDays = differenceInCalendarDays(todayDate, date);
  if (ageInDays === 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  return format(date, isSameYear(date, todayDate) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns a date such as "8 January 2027". */
export function formatLongDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), 'd MMMM yyyy');
}
