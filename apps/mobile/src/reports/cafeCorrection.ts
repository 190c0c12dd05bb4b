import type { CafeCorrection } from '@/api/reports';
import type { Cafe } from '@/api/types';
import { parseCoordinates } from '@/map/coordinates';

export interface CorrectionFields {
  name: string;
  address: string;
  hoursText: string;
  website: string;
  coordinates: string;
  isClosed: boolean;
}

const TEXT_FIELD_NAMES = ['name', 'address', 'hoursText', 'website'] as const;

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
