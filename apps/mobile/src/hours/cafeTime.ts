/**
 * The server writes each timestamp with the café's own UTC offset, so the café's wall-clock time
 * is read from the string and the phone's time zone plays no part.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalCafe } from '@/offline/types';

export type CafeHours = Pick<LocalCafe, 'hoursText' | 'openIntervals' | 'hoursValidUntil'>;
export type OpenInterval = NonNullable<CafeHours['openIntervals']>[number];

export const MIDNIGHT = '00:00';

/** Returns the `YYYY-MM-DD` part of an ISO 8601 timestamp. */
export function getLocalDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns the `HH:mm` part of an ISO 8601 timestamp. */
export function getLocalTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the café's calendar date at `now`, by the UTC offset of the nearest timestamp. */
export function getCafeDate(intervals: OpenInterval[], validUntil: string, now: Date): string {
  const getGap = (timestamp: string) => Math.abs(Date.parse(timestamp) - now.getTime());
  const nearestTimestamp = intervals
    .flatMap(({ opensAt, closesAt }) => [opensAt, closesAt])
    .reduce((nearest, other) => (getGap(other) < getGap(nearest) ? other : nearest), validUntil);
  const offset = Date.parse(`${nearestTimestamp.slice(0, 19)}Z`) - Date.parse(nearestTimestamp);

  return getLocalDate(new Date(now.getTime() + offset).toISOString());
}
