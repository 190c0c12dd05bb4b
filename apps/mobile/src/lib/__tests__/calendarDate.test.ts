import {
  formatLongDate,
  formatRelativeDate,
  parseCalendarDate,
  toCalendarDate,
} from '../calendarDate';

it.each([
  ['2027-01-08', 'today'],
  ['2027-01-07', 'yesterday'],
  ['2027-01-06', '6 Jan'],
  ['2027-01-09', '9 Jan'],
  ['2026-11-19', '19 Nov 2026'],
])('formats %s on 8 January 2027 as "%s"', (calendarDate, expected) => {
  expect(formatRelativeDate(calendarDate, '2027-01-08')).toBe(expected);
});

it('formats 31 December as "yesterday" on 1 January', () => {
  expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('yesterday');
});

it('formats a long date', () => {
  expect(formatLongDate('2027-01-08')).toBe('8 January 2027');
});

it.each([0, 23])('returns the local date at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 8, hour, 30))).toBe('2027-01-08');
});

it('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-01-08')).toEqual(new Date(2027, 0, 8));
});
