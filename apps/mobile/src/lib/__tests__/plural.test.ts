import { formatCount } from '../plural';

it.each([
  [0, '0 stamps'],
  [1, '1 stamp'],
  [1200, '1,200 stamps'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'stamp')).toBe(expected);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'city', 'cities')).toBe('2 cities');
});
