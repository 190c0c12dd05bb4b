import { buildCafe, buildSavedCafe, buildVisit } from '@/testing/builders';

import { getMapEntries, groupEntriesByCity, searchEntries } from '../mapEntries';

function buildOwnData({ savedCafes, visits = [] }) {
  return {
    savedCafes: new Map(savedCafes.map((savedCafe) => [savedCafe.cafeId, savedCafe])),
    visits: new Map(visits.map((visit) => [visit.id, visit])),
    cafes: new Map(['cafe-1', 'cafe-2'].map((id) => [id, buildCafe({ id })])),
  };
}

describe('getMapEntries', () => {
  it('takes the last visit by its date, not by when it was logged', () => {
    const ownData = buildOwnData({
      savedCafes: [buildSavedCafe()],
      visits: [
        buildVisit({ id: 'march', visitedOn: '2025-03-14' }),
        buildVisit({ id: 'january', visitedOn: '2025-01-02', createdAt: '2025-04-01T10:00:00Z' }),
      ],
    });

    expect(getMapEntries(ownData)[0].lastVisit.id).toBe('march');
  });

  it('leaves out a visited café that is no longer saved', () => {
    expect(getMapEntries(buildOwnData({ savedCafes: [], visits: [buildVisit()] }))).toEqual([]);
  });

  it('puts the most recently saved café first', () => {
    const ownData = buildOwnData({
      savedCafes: [
        buildSavedCafe({ cafeId: 'cafe-1', updatedAt: '2025-03-01T10:00:00Z' }),
        buildSavedCafe({ cafeId: 'cafe-2', updatedAt: '2025-03-02T10:00:00Z' }),
      ],
    });

    expect(getMapEntries(ownData).map(({ id }) => id)).toEqual(['cafe-2', 'cafe-1']);
  });
});

describe('searchEntries', () => {
  const entry = { ...buildCafe({ name: 'Bewley’s', city: 'Łódź' }), note: 'Ask for the back room' };

  it.each(['bewleys', 'LODZ', 'finland', 'esplanadi', 'room back', 'lodz room', ' '])(
    'finds a café by "%s"',
    (query) => {
      expect(searchEntries([entry], query)).toEqual([entry]);
    },
  );

  it('requires every word', () => {
    expect(searchEntries([entry], 'back garden')).toEqual([]);
  });
});

describe('groupEntriesByCity', () => {
  it('keeps two cities with one name apart', () => {
    const entries = [1, 2].map((cityId) => buildCafe({ city: 'Portland', cityId }));

    expect(groupEntriesByCity(entries)).toHaveLength(2);
  });

  it('titles the cafés that have no city yet', () => {
    const entries = [buildCafe({ city: null, cityId: null, countryName: null })];

    expect(groupEntriesByCity(entries)[0].title).toBe('Just added');
  });
});
