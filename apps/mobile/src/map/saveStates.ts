import type { SaveState } from '@/api/types';

export const SAVE_STATES: readonly SaveState[] = ['visited', 'want_to_try', 'go_back'];

export const SAVE_STATE_LABELS: Record<SaveState, string> = {
  visited: 'Visited',
  want_to_try: 'Want to try',
  go_back: 'Go back',
};
