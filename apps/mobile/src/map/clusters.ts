import Supercluster from 'supercluster';

import type { Coordinates, MapRegion } from '@/device';
import { sortBy } from '@/lib/sortBy';

import { getDistanceMeters, getLongitudeScale, getRegionContaining } from './regions';

const MAX_CLUSTER_COUNT = 200;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 33;
/** Items that still overlap at this zoom level are spread around their shared position. */
const MAX_ZOOM = 18;
const SPREAD_SPACING = 30;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Includes a margin around the region, so that a short pan reveals pins that are already drawn. */
const QUERY_SPAN_FACTOR = 1.5;
const MIN_EXPANSION_SPAN_METERS = 80;

/** One or more items that share a marker. */
export interface Cluster<Item> {
  position: Coordinates;
  items: Item[];
}

type ClusterIndex<Item> = Supercluster<{ item: Item }, object>;

export function createClusterIndex<Item extends Coordinates>(
  items: readonly Item[],
): ClusterIndex<Item> {
  const index: ClusterIndex<Item> = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );
}

/** Returns the clusters for a map that is `mapWidth` points wide, nearest to its centre first. */
export function getVisibleClusters<Item>(
  index: ClusterIndex<Item>,
  region: MapRegion,
  mapWidth: number,
): Cluster<Item>[] {
  const degreesPerPoint = region.lngDelta / mapWidth;
  const zoom = Math.min(MAX_ZOOM, Math.round(Math.log2(360 / TILE_SIZE / degreesPerPoint)));

  const clusters = index
    .getClusters(getQueryBounds(region), zoom)
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const items =
        'item' in properties
          ? [properties.item]
          : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item);
      return { position: { lat, lng }, items };
    })
    .flatMap((cluster) => (zoom === MAX_ZOOM ? spreadCluster(cluster, degreesPerPoint) : cluster));
  const nearestFirst = sortBy(clusters, ({ position }) => getDistanceMeters(region, position));
  return nearestFirst.slice(0, MAX_CLUSTER_COUNT);
}

/** Returns the region that a press on a cluster opens: its items, at least one zoom level closer. */
export function getExpansionRegion(items: readonly Coordinates[], current: MapRegion): MapRegion {
  const region = getRegionContaining(items, MIN_EXPANSION_SPAN_METERS);
  return {
    ...region,
    latDelta: Math.min(region.latDelta, current.latDelta / 2),
    lngDelta: Math.min(region.lngDelta, current.lngDelta / 2),
  };
}

function getQueryBounds(region: MapRegion): [number, number, number, number] {
  const halfWidth = (region.lngDelta * QUERY_SPAN_FACTOR) / 2;
  const halfHeight = (region.latDelta * QUERY_SPAN_FACTOR) / 2;
  const { lat, lng } = region;
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight];
}

/** Places the items on a Fermat spiral, which keeps any number of them evenly apart. */
function spreadCluster<Item>(cluster: Cluster<Item>, degreesPerPoint: number): Cluster<Item>[] {
  if (cluster.items.length === 1) return [cluster];

  const { lat, lng } = cluster.position;
  return cluster.items.map((item, index) => {
    const radius = SPREAD_SPACING * Math.sqrt(index + 0.5) * degreesPerPoint;
    const angle = index * GOLDEN_ANGLE;
    const position = {
      lat: lat + radius * Math.sin(angle) * getLongitudeScale(lat),
      lng: lng + radius * Math.cos(angle),
    };
    return { position, items: [item] };
  });
}
