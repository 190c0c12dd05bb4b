import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';

import {
  type CafeHours,
  countDaysBetween,
  getCafeDate,
  getLocalDate,
  getLocalTime,
  MIDNIGHT,
  type OpenInterval,
} from './cafeTime';

export type OpenStatus =
  /** `detail` follows the word "Open", which screens emphasise. */
  | { kind: 'open'; detail: string }
  | { kind: 'closed'; label: string }
  /** The hours are missing or could not be parsed, or the cached intervals have run out. */
  | { kind: 'unknown'; label: string };

export function getOpenStatus(hours: CafeHours, now: Date): OpenStatus {
  const { hoursText, openIntervals, hoursValidUntil } = hours;
  if (openIntervals === null || hoursValidUntil === null || !isAfter(hoursValidUntil, now)) {
    return { kind: 'unknown', label: hoursText ?? 'Hours not listed' };
  }

  const interval = openIntervals.find(({ closesAt }) => isAfter(closesAt, now));
  if (interval === undefined) {
    return { kind: 'closed', label: 'Closed now' };
  }
  const today = getCafeDate(openIntervals, hoursValidUntil, now);
  if (isAfter(interval.opensAt, now)) {
    return { kind: 'closed', label: `Opens ${formatUpcomingTime(interval.opensAt, today)}` };
  }
  if (!isAfter(hoursValidUntil, interval.closesAt)) {
    return { kind: 'open', detail: describeTruncatedInterval(interval) };
  }
  if (differenceInHours(interval.closesAt, now) >= 24) {
    return { kind: 'open', detail: `until ${formatUpcomingTime(interval.closesAt, today)}` };
  }
  const closingTime = getLocalTime(interval.closesAt);
  return { kind: 'open', detail: `until ${closingTime === MIDNIGHT ? 'midnight' : closingTime}` };
}

/** An interval that reaches `hoursValidUntil` may continue past it: its end is no closing time. */
function describeTruncatedInterval({ opensAt, closesAt }: OpenInterval): string {
  return differenceInHours(closesAt, opensAt) >= 24 ? '24 hours' : 'now';
}

function formatUpcomingTime(timestamp: string, today: string): string {
  const date = getLocalDate(timestamp);
  const dayCount = countDaysBetween(today, date);
  const prefix = dayCount === 0 ? 'at' : format(parseISO(date), dayCount < 7 ? 'EEE' : 'd MMM');

  return `${prefix} ${getLocalTime(timestamp)}`;
}
