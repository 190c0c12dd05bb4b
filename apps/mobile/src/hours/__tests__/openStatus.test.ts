import { getOpenStatus } from '../openStatus';

function buildHours(intervals, hoursValidUntil = '2027-01-22T00:00:00+02:00') {
  return {
    hoursText: 'Mo-Fr 08:00-18:00',
    openIntervals: intervals.map(([opensAt, closesAt]) => ({ opensAt, closesAt })),
    hoursValidUntil,
  };
}

function getLabel(hours, now) {
  const status = getOpenStatus(hours, new Date(now));
  return status.kind === 'open' ? `Open ${status.detail}` : status.label;
}

const FRIDAY = ['2027-01-08T08:00:00+02:00', '2027-01-08T18:00:00+02:00'];
const MONDAY = ['2027-01-11T08:00:00+02:00', '2027-01-11T18:00:00+02:00'];

describe('getOpenStatus', () => {
  it.each([
    ['2027-01-08T07:59:59+02:00', 'Opens at 08:00'],
    ['2027-01-08T08:00:00+02:00', 'Open until 18:00'],
    ['2027-01-08T17:59:59+02:00', 'Open until 18:00'],
    ['2027-01-08T18:00:00+02:00', 'Opens Mon 08:00'],
    ['2027-01-10T23:59:00+02:00', 'Opens Mon 08:00'],
    ['2027-01-11T00:00:00+02:00', 'Opens at 08:00'],
  ])('at %s reads "%s"', (now, expected) => {
    expect(getLabel(buildHours([FRIDAY, MONDAY]), now)).toBe(expected);
  });

  it("uses the café's date when it differs from the date in UTC", () => {
    const hours = buildHours([['2027-01-09T08:00:00+09:00', '2027-01-09T18:00:00+09:00']]);

    expect(getLabel(hours, '2027-01-08T20:00:00Z')).toBe('Opens at 08:00');
  });

  it.each(['2027-01-08T23:00:00+02:00', '2027-01-09T01:30:00+02:00'])(
    'is open past midnight at %s',
    (now) => {
      const hours = buildHours([['2027-01-08T10:00:00+02:00', '2027-01-09T02:00:00+02:00']]);

      expect(getLabel(hours, now)).toBe('Open until 02:00');
    },
  );

  it('names a closing time of 00:00 midnight', () => {
    const hours = buildHours([['2027-01-08T10:00:00+02:00', '2027-01-09T00:00:00+02:00']]);

    expect(getLabel(hours, '2027-01-08T22:00:00+02:00')).toBe('Open until midnight');
  });

  it.each([
    ['2027-03-27T21:30:00Z', 'Opens Sun 08:00'],
    ['2027-03-28T04:59:00Z', 'Opens at 08:00'],
    ['2027-03-28T05:00:00Z', 'Open until 18:00'],
  ])('across the start of daylight saving, at %s reads "%s"', (now, expected) => {
    const hours = buildHours(
      [
        ['2027-03-27T08:00:00+02:00', '2027-03-27T18:00:00+02:00'],
        ['2027-03-28T08:00:00+03:00', '2027-03-28T18:00:00+03:00'],
      ],
      '2027-04-10T00:00:00+03:00',
    );

    expect(getLabel(hours, now)).toBe(expected);
  });

  it('is open 24 hours when the interval never ends', () => {
    const hours = buildHours([['2027-01-08T00:00:00+02:00', '2027-01-22T00:00:00+02:00']]);

    expect(getLabel(hours, '2027-01-21T23:00:00+02:00')).toBe('Open 24 hours');
  });

  it('names the closing day when it is a day or more away', () => {
    const hours = buildHours([['2027-01-08T08:00:00+02:00', '2027-01-10T22:00:00+02:00']]);

    expect(getLabel(hours, '2027-01-08T12:00:00+02:00')).toBe('Open until Sun 22:00');
  });

  it('names the opening date when it is a week or more away', () => {
    const hours = buildHours([['2027-01-15T08:00:00+02:00', '2027-01-15T18:00:00+02:00']]);

    expect(getLabel(hours, '2027-01-08T12:00:00+02:00')).toBe('Opens 15 Jan 08:00');
  });

  it('is closed when no interval remains before hoursValidUntil', () => {
    expect(getLabel(buildHours([FRIDAY]), '2027-01-09T12:00:00+02:00')).toBe('Closed now');
  });

  it('gives no closing time for an interval that is cut off at hoursValidUntil', () => {
    const hours = buildHours([['2027-01-21T10:00:00+02:00', '2027-01-22T00:00:00+02:00']]);

    expect(getLabel(hours, '2027-01-21T23:00:00+02:00')).toBe('Open now');
  });

  it('shows the hours as written once the cached intervals have run out', () => {
    expect(getLabel(buildHours([FRIDAY]), '2027-01-22T12:00:00+02:00')).toBe('Mo-Fr 08:00-18:00');
  });

  it('shows hours that the server could not parse as written', () => {
    const hours = { hoursText: 'when the sun is out', openIntervals: null, hoursValidUntil: null };

    expect(getLabel(hours, '2027-01-08T12:00:00Z')).toBe('when the sun is out');
  });

  it('never calls a café without hours closed', () => {
    const hours = { hoursText: null, openIntervals: null, hoursValidUntil: null };

    expect(getLabel(hours, '2027-01-08T12:00:00Z')).toBe('Hours not listed');
  });
});
