import { useFindSimilarCafes } from '@/api/places';
import type { NewCafe } from '@/cafes/newCafe';
import { useKnownCafes } from '@/cafes/useCafe';
import { showActionMenu, type MenuAction } from '@/components/ui';
import { useDevice } from '@/device';
import { formatDistance } from '@/explore/distance';
import { findCafesByName, findCafesNear } from '@/explore/localSearch';
import { getDistanceMeters } from '@/map/regions';
import type { QueuedCafe } from '@/offline/types';

const SIMILAR_CAFE_RADIUS_METERS = 300;

interface Outcomes {
  onNew: (cafe: NewCafe) => void;
  onExisting: (cafeId: string) => void;
}

/** Offers similar cafés nearby before one is added: the server's, or those on the phone. */
export function useDuplicateCheck() {
  const { measurementSystem } = useDevice();
  const knownCafes = useKnownCafes();
  const { mutate: findSimilarCafes, isPending } = useFindSimilarCafes();

  function offerCafes(newCafe: NewCafe, cafes: QueuedCafe[], { onNew, onExisting }: Outcomes) {
    const actions = cafes.map((cafe): MenuAction => {
      const distance = formatDistance(getDistanceMeters(newCafe, cafe), measurementSystem);
      return {
        label: cafe.name,
        description: [`${distance} from your pin`, cafe.address].filter(Boolean).join(' · '),
        icon: 'coffee-outline',
        onPress: () => onExisting(cafe.id),
      };
    });
    showActionMenu({
      title: 'Is it already here?',
      actions: [
        ...actions,
        { label: `No, add “${newCafe.name}”`, icon: 'plus', onPress: () => onNew(newCafe) },
      ],
    });
  }

  function checkForDuplicates(newCafe: NewCafe, outcomes: Outcomes) {
    findSimilarCafes(newCafe, {
      onSettled: (page) => {
        const nearbyCafes = findCafesNear(knownCafes, newCafe, SIMILAR_CAFE_RADIUS_METERS);
        const similarCafes = page?.results ?? findCafesByName(nearbyCafes, newCafe.name);
        if (similarCafes.length === 0) outcomes.onNew(newCafe);
        else offerCafes(newCafe, similarCafes, outcomes);
      },
    });
  }

  return { checkForDuplicates, isChecking: isPending };
}
