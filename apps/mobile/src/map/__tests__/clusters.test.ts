import { createClusterIndex, getExpansionRegion, getVisibleClusters } from '../clusters';
import { getDistanceMeters, getRegionAround } from '../regions';

const PHONE_WIDTH = 390;
const CENTER = { lat: 60.17, lng: 24.94 };
const NEXT_BLOCK = { lat: 60.171, lng: 24.94 };
const CITY_REGION = getRegionAround(CENTER, 10_000);

function getClusters(items, region, mapWidth = PHONE_WIDTH) {
  return getVisibleClusters(createClusterIndex(items), region, mapWidth);
}

it('merges items whose pins would overlap', () => {
  expect(getClusters([CENTER, NEXT_BLOCK], CITY_REGION)).toMatchObject([
    { items: [CENTER, NEXT_BLOCK] },
  ]);
});

it('leaves out items outside the region', () => {
  const clusters = getClusters([CENTER, { lat: 52.52, lng: 13.4 }], CITY_REGION);

  expect(clusters).toMatchObject([{ items: [CENTER] }]);
});

it('finds items on both sides of the antimeridian', () => {
  const items = [
    { lat: 0, lng: 179 },
    { lat: 0, lng: -179 },
  ];

  expect(getClusters(items, { lat: 0, lng: 180, latDelta: 4, lngDelta: 4 })).toHaveLength(2);
});

it('returns at most 200 clusters', () => {
  const grid = Array.from({ length: 5000 }, (_, index) => ({
    lat: Math.floor(index / 70) / 1000,
    lng: (index % 70) / 1000,
  }));
  const region = { lat: 0.035, lng: 0.035, latDelta: 0.07, lngDelta: 0.07 };

  expect(getClusters(grid, region, 2000)).toHaveLength(200);
});

it('separates a cluster in its expansion region', () => {
  const items = [CENTER, NEXT_BLOCK];

  expect(getClusters(items, getExpansionRegion(items, CITY_REGION))).toHaveLength(2);
});

it('spreads items at one position at least a touch target apart', () => {
  const items = Array(12).fill(CENTER);
  const metersPerPoint = 80 / PHONE_WIDTH;

  const clusters = getClusters(items, getExpansionRegion(items, CITY_REGION));

  const distances = clusters.flatMap((cluster, index) =>
    clusters.slice(index + 1).map((other) => getDistanceMeters(cluster.position, other.position)),
  );
  expect(clusters).toHaveLength(12);
  expect(Math.min(...distances) / metersPerPoint).toBeGreaterThan(44);
});
