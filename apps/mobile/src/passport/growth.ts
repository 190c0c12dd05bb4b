import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subMonths } from 'date-fns/subMonths';

import { parseCalendarDate } from '@/lib/calendarDate';
import { groupBy, type Group } from '@/lib/groupBy';
import { sortBy } from '@/lib/sortBy';
import { capitalizeText, foldText } from '@/lib/text';

import type { StampedVisit } from './stamps';

const RANKING_LENGTH = 5;

/** The café fields whose distinct values are the passport's cafés, cities and countries. */
export type CountedField = 'id' | 'cityId' | 'countryCode';

export interface MonthlyCount {
  /** `YYYY-MM` */
  month: string;
  count: number;
}

export interface RankedItem {
  id: string;
  name: string;
  count: number;
}

// Every `stamps` parameter in this module is ordered newest first.

const getYear = ({ visit }: StampedVisit) => visit.visitedOn.slice(0, 4);
const getMonth = ({ visit }: StampedVisit) => visit.visitedOn.slice(0, 7);

export function listYears(stamps: readonly StampedVisit[]): string[] {
  return [...new Set(stamps.map(getYear))];
}

/** A null `year` selects all time. */
export function filterByYear(stamps: StampedVisit[], year: string | null): StampedVisit[] {
  return year === null ? stamps : stamps.filter((stamp) => getYear(stamp) === year);
}

function listMonthsBetween(start: Date, end: Date): string[] {
  return eachMonthOfInterval({ start, end }).map((date) => format(date, 'yyyy-MM'));
}

/** Returns the months of `year`, or those since the first stamp (at least 12), oldest first. */
export function listMonths(
  stamps: readonly StampedVisit[],
  year: string | null,
  today: string,
): string[] {
  if (year !== null) {
    const start = parseCalendarDate(`${year}-01-01`);
    return listMonthsBetween(start, endOfYear(start));
  }
  const oldestDate = parseCalendarDate(stamps.at(-1)?.visit.visitedOn ?? today);
  const newestDate = parseCalendarDate(stamps[0]?.visit.visitedOn ?? today);
  // A visit that was logged in a time zone further east can be dated after `today`.
  const end = max([newestDate, parseCalendarDate(today)]);
  return listMonthsBetween(min([oldestDate, subMonths(end, 11)]), end);
}

export function countStampsPerMonth(
  stamps: Iterable<StampedVisit>,
  months: readonly string[],
): MonthlyCount[] {
  const stampsByMonth = groupBy(stamps, getMonth);
  return months.map((month) => ({ month, count: stampsByMonth.get(month)?.length ?? 0 }));
}

/** Returns the number of distinct values of the café's `field` by the end of each month so far. */
export function countRunningTotals(
  stamps: readonly StampedVisit[],
  months: readonly string[],
  field: CountedField,
  today: string,
): MonthlyCount[] {
  // A later entry replaces an earlier one with the same key, so the oldest stamp remains.
  const oldestStamps = new Map(stamps.map((stamp) => [stamp.cafe[field], stamp]));
  oldestStamps.delete(null);
  let total = 0;
  return countStampsPerMonth(oldestStamps.values(), months).map(({ month, count }) => {
    total += count;
    const isFuture = month > today && count === 0;
    return { month, count: isFuture ? 0 : total };
  });
}

function rankGroups<Item>(
  groups: Map<string, Group<Item>>,
  getName: (item: Item) => string,
): RankedItem[] {
  return sortBy(groups, ([, items]) => -items.length)
    .slice(0, RANKING_LENGTH)
    .map(([id, items]) => ({ id, name: getName(items[0]), count: items.length }));
}

export function rankCafes(stamps: readonly StampedVisit[]): RankedItem[] {
  const stampsByCafe = groupBy(stamps, ({ cafe }) => cafe.id);
  return rankGroups(stampsByCafe, ({ cafe }) => cafe.name);
}

/** Spellings that differ in case or accents are one drink, named by its latest spelling. */
export function rankDrinks(stamps: readonly StampedVisit[]): RankedItem[] {
  const drinks = stamps.flatMap(({ visit }) => visit.drink ?? []);
  return rankGroups(groupBy(drinks, foldText), capitalizeText);
}
