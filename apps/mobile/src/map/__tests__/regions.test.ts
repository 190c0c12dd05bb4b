import {
  getDistanceMeters,
  getRegionAround,
  getRegionContaining,
  sortByDistance,
  WORLD_REGION,
} from '../regions';
import { getStartRegion } from '../startRegion';

const HELSINKI = { lat: 60.17, lng: 24.94 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const MONTEVIDEO = { lat: -34.9, lng: -56.19 };

describe('getDistanceMeters', () => {
  it('measures along the globe', () => {
    expect(Math.round(getDistanceMeters(HELSINKI, BERLIN) / 1000)).toBe(1106);
  });
});

describe('sortByDistance', () => {
  it('puts the nearest position first', () => {
    expect(sortByDistance([MONTEVIDEO, BERLIN], HELSINKI)).toEqual([BERLIN, MONTEVIDEO]);
  });
});

describe('getRegionAround', () => {
  it('spans twice as many degrees of longitude at 60° north', () => {
    const { latDelta, lngDelta } = getRegionAround({ lat: 60, lng: 0 });

    expect(lngDelta / latDelta).toBeCloseTo(2);
  });
});

describe('getRegionContaining', () => {
  it('gives a single position a street-level span', () => {
    expect(getRegionContaining([HELSINKI]).latDelta).toBeCloseTo(0.0054, 4);
  });

  it('takes the short way across the antimeridian', () => {
    const region = getRegionContaining([
      { lat: -18, lng: 178 },
      { lat: -14, lng: -172 },
    ]);

    expect(region).toMatchObject({ lat: -16, lng: -177 });
  });

  it('stays within the map’s latitudes', () => {
    const { lat, latDelta } = getRegionContaining([{ lat: 78, lng: 15 }, MONTEVIDEO]);

    expect(lat + latDelta / 2).toBeCloseTo(85);
  });
});

describe('getStartRegion', () => {
  it.each([
    ['the cafés near the user', HELSINKI, HELSINKI],
    ['the first café’s city when the position is unknown', null, BERLIN],
    ['the first café’s city when no café is near the user', MONTEVIDEO, BERLIN],
  ])('frames %s', (_name, position, expectedCenter) => {
    expect(getStartRegion([BERLIN, HELSINKI], position).lat).toBe(expectedCenter.lat);
  });

  it('frames the user when there is no café', () => {
    expect(getStartRegion([], MONTEVIDEO).lat).toBe(-34.9);
  });

  it('shows the world when there is no café and no position', () => {
    expect(getStartRegion([], null)).toEqual(WORLD_REGION);
  });
});
