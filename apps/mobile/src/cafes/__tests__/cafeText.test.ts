import { buildCafe, buildProfile } from '@/testing/builders';

import { buildShareText, describeRecommendation } from '../cafeText';

describe('describeRecommendation', () => {
  it.each([
    [1, 'Inês would go back'],
    [2, 'Inês and Tomo would go back'],
    [3, 'Inês, Tomo and Aino would go back'],
    [12, 'Inês, Tomo and 10 others would go back'],
  ])('writes %d followees as "%s"', (followeeCount, expected) => {
    const followees = ['Inês Costa', 'Tomo', 'Aino Virta']
      .slice(0, followeeCount)
      .map((displayName) => buildProfile({ displayName }));

    expect(describeRecommendation({ followeeCount, followees })).toBe(expected);
  });
});

describe('buildShareText', () => {
  it('gives the name, the address and a map link', () => {
    expect(buildShareText(buildCafe()).split('\n')).toEqual([
      'Café Aurora',
      'Esplanadi 1, Helsinki',
      'https://www.openstreetmap.org/?mlat=60.16990&mlon=24.93840#map=18/60.16990/24.93840',
    ]);
  });
});
