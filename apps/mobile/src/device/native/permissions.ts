import { PermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionState } from '../types';

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (response.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
