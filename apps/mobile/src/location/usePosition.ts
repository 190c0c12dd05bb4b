import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui';
import { useDevice, type Coordinates } from '@/device';
import { getDistanceMeters } from '@/map/regions';

import { readPosition, type PositionState } from './readPosition';

const MIN_MOVEMENT_METERS = 25;

const SETTINGS_DIALOG = {
  title: 'Location is off',
  message: 'Turn it on in Settings to see where you are and which cafés are near you.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

export interface PositionResult extends PositionState {
  /** Call from a press: shows the permission prompt, or offers the system settings. */
  requestPosition: () => Promise<Coordinates | null>;
}

/** Keeps a known position while locating and through GPS jitter, which would reload lists. */
function reducePosition(current: PositionState, next: PositionState): PositionState {
  if (!current.position) return next;
  const isUnchanged = next.position
    ? getDistanceMeters(current.position, next.position) < MIN_MOVEMENT_METERS
    : next.status === 'locating';
  return isUnchanged ? current : next;
}

/** Reads the position, without a prompt, on screen focus and on return to the foreground. */
export function usePosition(): PositionResult {
  const { location, confirm, openSettings } = useDevice();
  const isFocused = useIsFocused();
  const [state, setState] = useReducer(reducePosition, { status: 'locating', position: null });

  useEffect(() => {
    if (!isFocused) return;
    const refreshPosition = () => void readPosition(location).then(setState);
    refreshPosition();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPosition();
    });
    return () => subscription.remove();
  }, [isFocused, location]);

  async function requestPosition() {
    const permission = await location.getPermission();
    const wasBlocked = permission === 'blocked';
    // Android also reports "Ask every time" as blocked, and only a request tells them apart.
    // After approximate location was granted, another request would prompt for precise location.
    if (permission === 'granted' || (await location.requestPermission()) === 'granted') {
      setState({ status: 'locating', position: null });
    }
    const result = await readPosition(location);
    setState(result);

    if (result.status === 'blocked' && wasBlocked && (await confirm(SETTINGS_DIALOG))) {
      await openSettings();
    } else if (result.status === 'disabled' && (await confirm(SETTINGS_DIALOG))) {
      await location.openSettings();
    } else if (result.status === 'unavailable') {
      showToast('Your phone couldn’t find its position. Try again near a window.');
    }
    return result.position;
  }

  return { ...state, requestPosition };
}
