import { buildCafe } from '@/testing/builders';
import { buildPlace } from '@/testing/placeBuilders';

import { addRecentCafes, listSearchableCafes, mergeCafeCopies } from '../knownCafes';

describe('addRecentCafes', () => {
  it('moves a café that is seen again to the front, in its new form', () => {
    const recentCafes = [buildPlace({ id: 'a', name: 'A' }), buildPlace({ id: 'b', name: 'Old' })];

    const result = addRecentCafes(recentCafes, [buildPlace({ id: 'b', name: 'New' })]);

    expect(result.map((cafe) => cafe.name)).toEqual(['New', 'A']);
  });

  it('keeps 150 cafés', () => {
    const places = Array.from({ length: 151 }, (_, index) => buildPlace({ id: `${index}` }));

    expect(addRecentCafes([], places)).toHaveLength(150);
  });

  it('stores no distance', () => {
    expect(addRecentCafes([], [buildPlace()])[0]).not.toHaveProperty('distanceMeters');
  });
});

describe('mergeCafeCopies', () => {
  const newerCopy = buildCafe({ name: 'Newer', hoursValidUntil: '2027-01-22T00:00:00+02:00' });
  const olderCopy = buildPlace({ name: 'Older', hoursValidUntil: '2027-01-10T00:00:00+02:00' });

  it('prefers the copy whose hours reach furthest', () => {
    expect(mergeCafeCopies([newerCopy, olderCopy]).name).toBe('Newer');
  });

  it('keeps the stats that only an older copy has', () => {
    expect(mergeCafeCopies([newerCopy, olderCopy]).stats.visitorCount).toBe(0);
  });

  it('is undefined without a copy', () => {
    expect(mergeCafeCopies([undefined])).toBeUndefined();
  });
});

describe('listSearchableCafes', () => {
  const recentCafes = [buildPlace({ hoursValidUntil: '2027-01-10T00:00:00+02:00' })];
  const hoursValidUntil = '2027-02-22T00:00:00+02:00';

  it('takes the hours of a saved café that was refreshed after Explore listed it', () => {
    const ownCafes = new Map([['cafe-1', buildCafe({ hoursValidUntil })]]);

    expect(listSearchableCafes(recentCafes, ownCafes)).toMatchObject([{ hoursValidUntil }]);
  });

  it('omits a saved café that closed after Explore listed it', () => {
    const ownCafes = new Map([['cafe-1', buildCafe({ hoursValidUntil, isClosed: true })]]);

    expect(listSearchableCafes(recentCafes, ownCafes)).toEqual([]);
  });
});
