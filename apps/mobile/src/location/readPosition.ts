import type { Coordinates, LocationService, PermissionState } from '@/device';

const POSITION_TIMEOUT_MS = 8000;

/** `disabled`: location is off for the whole phone. `unavailable`: the phone has no fix. */
export type PositionStatus =
  Exclude<PermissionState, 'granted'> | 'locating' | 'available' | 'disabled' | 'unavailable';

export interface PositionState {
  status: PositionStatus;
  position: Coordinates | null;
}

/** Reads the position without showing a prompt. Never rejects. */
export async function readPosition(location: LocationService): Promise<PositionState> {
  try {
    const permission = await location.getPermission();
    if (permission !== 'granted') return { status: permission, position: null };
    if (!(await location.isEnabled())) return { status: 'disabled', position: null };

    const position = (await waitForFix(location)) ?? (await location.getLastKnownPosition());
    return { status: position ? 'available' : 'unavailable', position };
  } catch {
    return { status: 'unavailable', position: null };
  }
}

function waitForFix(location: LocationService): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
