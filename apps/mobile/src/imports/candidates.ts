import type { CafeImport, ImportRow } from '@/api/imports';
import type { Cafe } from '@/api/types';
import type { Coordinates, MapRegion } from '@/device';
import { getRegionContaining } from '@/map/regions';

const MIN_SPAN_METERS = 150;
/** A region that is larger than this could exceed the world when doubled. */
const MAX_DOUBLED_DEGREES = 20;
/** The pins' offset above the centre, as a fraction of the map's height. A name hangs below. */
const PIN_OFFSET = 0.1;

export function listCandidates({ candidates }: CafeImport, row: ImportRow): Cafe[] {
  const candidateIds = new Set(row.candidateIds);
  const rowCandidates = candidates.filter(({ id }) => candidateIds.has(id));
  return row.candidateIds.flatMap((cafeId) => rowCandidates.find(({ id }) => id === cafeId) ?? []);
}

/** Doubles the usual region, because a pin with its name fills half the height of a small map. */
export function getCandidateRegion(candidates: readonly Coordinates[]): MapRegion {
  const region = getRegionContaining(candidates, MIN_SPAN_METERS);
  if (Math.max(region.latDelta, region.lngDelta) > MAX_DOUBLED_DEGREES) return region;

  const latDelta = region.latDelta * 2;
  const lngDelta = region.lngDelta * 2;
  return { lat: region.lat - latDelta * PIN_OFFSET, lng: region.lng, latDelta, lngDelta };
}
