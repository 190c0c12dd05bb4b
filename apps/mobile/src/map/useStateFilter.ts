import { useState } from 'react';

import type { SaveState } from '@/api/types';

import { countEntriesByState, type MapEntry } from './mapEntries';

export interface StateFilter {
  counts: Record<SaveState, number>;
  hiddenStates: readonly SaveState[];
  shownEntries: MapEntry[];
  toggleState: (state: SaveState) => void;
  showAllStates: () => void;
}

export function useStateFilter(entries: readonly MapEntry[]): StateFilter {
  const [hiddenStates, setHiddenStates] = useState<SaveState[]>([]);
  return {
    counts: countEntriesByState(entries),
    hiddenStates,
    shownEntries: entries.filter(({ state }) => !hiddenStates.includes(state)),
    toggleState: (state) =>
      setHiddenStates((states) =>
        states.includes(state) ? states.filter((other) => other !== state) : [...states, state],
      ),
    showAllStates: () => setHiddenStates([]),
  };
}
