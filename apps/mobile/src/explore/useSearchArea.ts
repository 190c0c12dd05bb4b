import { useState } from 'react';

import { usePosition } from '@/location/usePosition';
import { useExploreStore } from '@/stores/exploreStore';

import type { SearchArea } from './searchArea';

/** Returns the area that the member chose, else their position, else the last city they chose. */
export function useSearchArea() {
  const { status: positionStatus, position, requestPosition } = usePosition();
  const lastCity = useExploreStore((state) => state.lastCity);
  const setLastCity = useExploreStore((state) => state.setLastCity);
  const [chosenArea, setChosenArea] = useState<SearchArea | null>(null);

  function getDefaultArea(): SearchArea | null {
    if (position) return { source: 'position', ...position };
    return positionStatus === 'locating' ? null : lastCity;
  }

  function chooseArea(area: SearchArea) {
    setChosenArea(area);
    if (area.source === 'city') setLastCity(area);
  }

  async function chooseMyPosition() {
    if (position) setChosenArea(null);
    if (await requestPosition()) setChosenArea(null);
  }

  const area = chosenArea ?? getDefaultArea();
  return { area, position, positionStatus, chooseArea, chooseMyPosition };
}
