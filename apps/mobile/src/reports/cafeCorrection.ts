import type { CafeCorrection } from '@/api/reports';
import type { Cafe } from '@/api/types';
import type { Coordinates } from '@/device';

export interface CorrectionFields {
  name: string;
  address: string;
  hoursText: string;
  website: string;
  coordinates: string;
  isClosed: boolean;
}

const TEXT_FIELD_NAMES = ['name', 'address', 'hoursText', 'website'] as const;
const COORDINATES_PATTERN = /^\(?(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\)?$/;

export function getCorrectionFields(cafe: Cafe): CorrectionFields {
  return {
    name: cafe.name,
    address: cafe.address ?? '',
    hoursText: cafe.hoursText ?? '',
    website: cafe.website ?? '',
    coordinates: `${cafe.lat.toFixed(6)}, ${cafe.lng.toFixed(6)}`,
    isClosed: cafe.isClosed,
  };
}

/** Reads "latitude, longitude" in decimal degrees, as a maps app copies them. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) return null;
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns only the edited fields, so that another moderator's correction of the rest stays. */
export function buildCorrection(
  initial: CorrectionFields,
  edited: CorrectionFields,
): CafeCorrection {
  const correction: CafeCorrection =
    edited.coordinates === initial.coordinates ? {} : { ...parseCoordinates(edited.coordinates) };
  for (const name of TEXT_FIELD_NAMES) {
    if (edited[name] !== initial[name]) correction[name] = edited[name];
  }
  if (edited.isClosed !== initial.isClosed) correction.isClosed = edited.isClosed;
  return correction;
}
