import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatRelativeDate, toCalendarDate } from './calendarDate';

/** Returns "just now", "5 min ago", "3 h ago", and a date from 24 hours on. */
export function formatElapsedTime(timestamp: string, now: Date): string {
  const time = new Date(timestamp);
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < 24) return `${hours} h ago`;
  return formatRelativeDate(toCalendarDate(time), toCalendarDate(now));
}
