import { getWeekSchedule } from '../weekSchedule';

const FRIDAY_NOON = '2027-01-08T12:00:00+02:00';

function buildHours(intervals, hoursValidUntil = '2027-01-22T00:00:00+02:00') {
  return {
    hoursText: 'Mo-Fr 08:00-18:00',
    openIntervals: intervals.map(([opensAt, closesAt]) => ({ opensAt, closesAt })),
    hoursValidUntil,
  };
}

function getSpansByWeekday(hours, now = FRIDAY_NOON) {
  const schedule = getWeekSchedule(hours, new Date(now));
  return Object.fromEntries(schedule.map((day) => [day.weekday, day.spans]));
}

describe('getWeekSchedule', () => {
  it("lists seven days from the café's today", () => {
    const schedule = getWeekSchedule(buildHours([]), new Date('2027-01-08T23:00:00Z'));

    expect(schedule.map((day) => [day.weekday, day.isToday])).toEqual([
      ['Saturday', true],
      ['Sunday', false],
      ['Monday', false],
      ['Tuesday', false],
      ['Wednesday', false],
      ['Thursday', false],
      ['Friday', false],
    ]);
  });

  it('lists each span of a day with a break', () => {
    const hours = buildHours([
      ['2027-01-08T08:00:00+02:00', '2027-01-08T11:30:00+02:00'],
      ['2027-01-08T14:00:00+02:00', '2027-01-08T18:00:00+02:00'],
    ]);

    expect(getSpansByWeekday(hours).Friday).toEqual(['08:00–11:30', '14:00–18:00']);
  });

  it.each([
    ['2027-01-09T02:00:00+02:00', '10:00–02:00'],
    ['2027-01-09T00:00:00+02:00', '10:00–24:00'],
  ])('gives a span that ends at %s to the day it starts', (closesAt, expected) => {
    const hours = buildHours([['2027-01-08T10:00:00+02:00', closesAt]]);

    expect(getSpansByWeekday(hours)).toMatchObject({ Friday: [expected], Saturday: [] });
  });

  it('splits an interval of several days at midnight', () => {
    const hours = buildHours([['2027-01-08T08:00:00+02:00', '2027-01-10T22:00:00+02:00']]);

    expect(getSpansByWeekday(hours)).toMatchObject({
      Friday: ['08:00–24:00'],
      Saturday: ['Open 24 hours'],
      Sunday: ['00:00–22:00'],
      Monday: [],
    });
  });

  it('counts the 23-hour day at the start of daylight saving as open 24 hours', () => {
    const hours = buildHours(
      [['2027-03-28T00:00:00+02:00', '2027-03-29T00:00:00+03:00']],
      '2027-04-10T00:00:00+03:00',
    );

    expect(getSpansByWeekday(hours, '2027-03-27T12:00:00+02:00')).toMatchObject({
      Sunday: ['Open 24 hours'],
      Monday: [],
    });
  });

  it('omits the days past hoursValidUntil instead of calling them closed', () => {
    const spans = getSpansByWeekday(buildHours([]), '2027-01-20T12:00:00+02:00');

    expect(Object.keys(spans)).toEqual(['Wednesday', 'Thursday']);
  });

  it('is empty for hours that the server could not parse', () => {
    const hours = { hoursText: 'when the sun is out', openIntervals: null, hoursValidUntil: null };

    expect(getWeekSchedule(hours, new Date(FRIDAY_NOON))).toEqual([]);
  });
});
