import { formatDistance } from '../distance';

describe('formatDistance', () => {
  it.each([
    [0, '10 m'],
    [124, '120 m'],
    [994, '990 m'],
    [995, '1.0 km'],
    [1149, '1.1 km'],
    [9960, '10 km'],
    [2_150_400, '2,150 km'],
  ])('writes %d metres as "%s" in a metric region', (meters, expected) => {
    expect(formatDistance(meters, 'metric')).toBe(expected);
  });

  it.each([
    [120, '390 ft'],
    [305, '0.2 mi'],
    [2414, '1.5 mi'],
    [40_234, '25 mi'],
  ])('writes %d metres as "%s" in a region that uses miles', (meters, expected) => {
    expect(formatDistance(meters, 'imperial')).toBe(expected);
  });
});
