import { useFindSimilarCafes } from '@/api/places';
import type { NewCafe } from '@/cafes/newCafe';
import { useKnownCafes } from '@/cafes/useCafe';
import { showActionMenu, type MenuAction } from '@/components/ui';
import { useDevice } from '@/device';
import { formatDistance } from '@/explore/distance';
import { findSimilarCafes } from '@/explore/localSearch';
import { getDistanceMeters } from '@/map/regions';
import type { QueuedCafe } from '@/offline/types';

interface DuplicateCheckHandlers {
  onNew: (cafe: NewCafe) => void;
  onExisting: (cafeId: string) => void;
}

/** Offers similar cafés nearby before one is added: the server's, or those on the phone. */
export function useDuplicateCheck({ onNew, onExisting }: DuplicateCheckHandlers) {
  const { measurementSystem } = useDevice();
  const knownCafes = useKnownCafes();
  const { mutate: fetchSimilarCafes, isPending } = useFindSimilarCafes();

  function offerCafes(newCafe: NewCafe, cafes: QueuedCafe[]) {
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

  function checkForDuplicates(newCafe: NewCafe) {
    fetchSimilarCafes(newCafe, {
      onSettled: (page) => {
        const similarCafes = page?.results ?? findSimilarCafes(knownCafes, newCafe);
        if (similarCafes.length === 0) onNew(newCafe);
        else offerCafes(newCafe, similarCafes);
      },
    });
  }

  return { checkForDuplicates, isChecking: isPending };
}
