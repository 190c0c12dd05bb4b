import type { SaveState } from '@/api/types';
import { SegmentedControl } from '@/components/ui';
import { useDevice } from '@/device';
import { SAVE_STATE_LABELS } from '@/map/saveStates';
import { useEnqueue, useOwnData } from '@/offline/hooks';
import type { LocalCafe } from '@/offline/types';

const SEGMENTS = [
  { value: null, label: 'None' },
  { value: 'want_to_try', label: SAVE_STATE_LABELS.want_to_try },
  { value: 'visited', label: SAVE_STATE_LABELS.visited },
  { value: 'go_back', label: SAVE_STATE_LABELS.go_back, icon: 'heart', iconColor: 'goBack' },
] as const;

const DELETE_NOTE_DIALOG = {
  title: 'Take it off your map?',
  message: 'Your private note on this café will be deleted. Your visits and stamps stay.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function SaveStateSelector({ cafe }: { cafe: LocalCafe }) {
  const { confirm, haptics } = useDevice();
  const enqueue = useEnqueue();
  const savedCafe = useOwnData().savedCafes.get(cafe.id);
  const currentState = savedCafe?.state ?? null;

  async function changeState(state: SaveState | null) {
    if (state === currentState) return;
    haptics.playSelection();
    if (state !== null) {
      enqueue({ type: 'saveCafe', cafe, state });
    } else if (!savedCafe?.note || (await confirm(DELETE_NOTE_DIALOG))) {
      enqueue({ type: 'unsaveCafe', cafeId: cafe.id });
    }
  }

  return (
    <SegmentedControl
      label="On your map"
      segments={SEGMENTS}
      value={currentState}
      onChange={(state) => void changeState(state)}
    />
  );
}
