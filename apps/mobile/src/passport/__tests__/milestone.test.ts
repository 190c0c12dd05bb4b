import {
  buildStamp,
  HELSINKI_CAFE,
  LISBON_CAFE,
  PORTO_CAFE,
  UNSYNCED_CAFE,
} from '@/testing/stampBuilders';

import { describeMilestone } from '../milestone';

const OTHER_LISBON_CAFE = { ...LISBON_CAFE, id: 'cafe-lisbon-2' };

function describeVisit(cafe, earlierCafes) {
  const stamps = [cafe, ...earlierCafes].map((stampedCafe) => buildStamp(stampedCafe));
  return describeMilestone(stamps[0], stamps);
}

it.each([
  ['Your first café in Portugal.', [HELSINKI_CAFE]],
  ['Your first café in Lisbon.', [PORTO_CAFE]],
  ['Your second café in Lisbon.', [OTHER_LISBON_CAFE, OTHER_LISBON_CAFE]],
  ['Your second stamp from Casa Alba.', [LISBON_CAFE]],
])('says "%s"', (expected, earlierCafes) => {
  expect(describeVisit(LISBON_CAFE, earlierCafes)).toBe(expected);
});

it.each([
  [10, 'tenth'],
  [11, '11th'],
  [21, '21st'],
  [23, '23rd'],
  [112, '112th'],
])('writes visit %i as "%s"', (visitCount, expected) => {
  const milestone = describeVisit(LISBON_CAFE, Array(visitCount - 1).fill(LISBON_CAFE));

  expect(milestone).toBe(`Your ${expected} stamp from Casa Alba.`);
});

it('names no city for a café that has not synced', () => {
  expect(describeVisit(UNSYNCED_CAFE, [])).toBe('A new café in your passport.');
});
