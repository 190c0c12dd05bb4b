import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { SAVE_STATE_LABELS } from '@/map/saveStates';
import { useEnqueue, useOwnData } from '@/offline/hooks';
import type { QueuedCafe } from '@/offline/types';

/** Saves an unsaved café as want to try. It never changes the state of a saved café. */
export function SaveCafeButton({ cafe, style }: { cafe: QueuedCafe; style: StyleProp<ViewStyle> }) {
  const enqueue = useEnqueue();
  const { haptics } = useDevice();
  const { savedCafes, isLoaded } = useOwnData();
  const state = savedCafes.get(cafe.id)?.state;

  function saveCafe() {
    haptics.playSelection();
    enqueue({ type: 'saveCafe', cafe, state: 'want_to_try' });
    showToast('Saved as “Want to try”');
  }

  if (state) {
    return (
      <IconButton
        icon="bookmark-check"
        label={`${cafe.name} is saved as ${SAVE_STATE_LABELS[state].toLowerCase()}`}
        variant="plain"
        color="accent"
        onPress={() => showToast(`Already saved as “${SAVE_STATE_LABELS[state]}”`)}
        style={style}
      />
    );
  }
  return (
    <IconButton
      icon="bookmark-outline"
      label={`Save ${cafe.name} as want to try`}
      variant="plain"
      // Until the first sync, the café may have a state that this phone does not know.
      disabled={!isLoaded}
      onPress={saveCafe}
      style={style}
    />
  );
}
