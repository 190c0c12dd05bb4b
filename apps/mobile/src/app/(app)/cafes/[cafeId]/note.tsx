import { Redirect, useLocalSearchParams } from 'expo-router';

import { PrivateNoteForm } from '@/components/cafes/PrivateNoteForm';
import { useOwnData } from '@/offline/hooks';

export default function PrivateNoteScreen() {
  const { cafeId } = useLocalSearchParams<{ cafeId: string }>();
  const { cafes, savedCafes } = useOwnData();
  const cafe = cafes.get(cafeId);
  const savedCafe = savedCafes.get(cafeId);

  // Only a saved café has a note.
  if (!cafe || !savedCafe) return <Redirect href={`/cafes/${cafeId}`} />;
  return <PrivateNoteForm cafeName={cafe.name} savedCafe={savedCafe} />;
}
