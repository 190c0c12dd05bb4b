import type { Place } from '@/api/places';
import { addRecentCafes, type RecentCafe } from '@/cafes/knownCafes';
import type { SearchArea } from '@/explore/searchArea';

import { createAccountStore } from './createAccountStore';

interface ExploreState {
  /** The city that Explore opens on when the member's position is unknown. */
  lastCity: SearchArea | null;
  /** Most recently seen first. */
  recentCafes: RecentCafe[];
  setLastCity: (city: SearchArea) => void;
  storePlaces: (places: readonly Place[]) => void;
}

export const useExploreStore = createAccountStore<ExploreState>('explore', (set) => ({
  lastCity: null,
  recentCafes: [],
  setLastCity: (lastCity) => set({ lastCity }),
  storePlaces: (places) =>
    set(({ recentCafes }) => ({ recentCafes: addRecentCafes(recentCafes, places) })),
}));
