import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  type CafeHours,
  getCafeDate,
  getLocalDate,
  getLocalTime,
  MIDNIGHT,
  type OpenInterval,
  shiftDate,
} from './cafeTime';

export interface DaySchedule {
  weekday: string;
  isToday: boolean;
  /** Such as "08:00–18:00". Empty on a day that the café is closed. */
  spans: string[];
}

const END_OF_DAY = '24:00';

/** Returns seven days from the café's today, without the days that the intervals do not cover. */
export function getWeekSchedule(hours: CafeHours, now: Date): DaySchedule[] {
  const { openIntervals, hoursValidUntil } = hours;
  if (openIntervals === null || hoursValidUntil === null) {
    return [];
  }

  const today = getCafeDate(openIntervals, hoursValidUntil, now);
  return Array.from({ length: 7 }, (_, index) => shiftDate(today, index))
    .filter((date) => date < getLocalDate(hoursValidUntil))
    .map((date) => ({
      weekday: format(parseISO(date), 'EEEE'),
      isToday: date === today,
      spans: openIntervals.flatMap((interval) => getSpanOnDate(interval, date) ?? []),
    }));
}

/** An interval shorter than a day belongs to the day it starts; a longer one splits at midnight. */
function getSpanOnDate({ opensAt, closesAt }: OpenInterval, date: string): string | null {
  const [startDate, startTime] = [getLocalDate(opensAt), getLocalTime(opensAt)];
  const [endDate, endTime] = [getLocalDate(closesAt), getLocalTime(closesAt)];
  if (date < startDate || date > endDate || (date === endDate && endTime === MIDNIGHT)) {
    return null;
  }

  const isOvernight = endDate === shiftDate(startDate, 1) && endTime < startTime;
  if (isOvernight) {
    return date === startDate ? formatSpan(startTime, endTime) : null;
  }
  return formatSpan(
    date === startDate ? startTime : MIDNIGHT,
    date === endDate ? endTime : MIDNIGHT,
  );
}

function formatSpan(startTime: string, endTime: string): string {
  if (startTime === MIDNIGHT && endTime === MIDNIGHT) {
    return 'Open 24 hours';
  }
  return `${startTime}–${endTime === MIDNIGHT ? END_OF_DAY : endTime}`;
}
