import { formatElapsedTime } from '../elapsedTime';

const NOW = new Date('2027-01-08T12:00:00');

it.each([
  ['2027-01-08T12:05:00', 'just now'],
  ['2027-01-08T11:59:01', 'just now'],
  ['2027-01-08T11:01:00', '59 min ago'],
  ['2027-01-07T12:00:01', '23 h ago'],
  ['2027-01-07T12:00:00', 'yesterday'],
  ['2027-01-05T12:00:00', '5 Jan'],
])('formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp, NOW)).toBe(expectedText);
});
