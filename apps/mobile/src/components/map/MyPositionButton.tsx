import { IconButton } from '@/components/ui';
import { useDevice, type Coordinates } from '@/device';
import type { PositionResult } from '@/location/usePosition';

const RATIONALE_DIALOG = {
  title: 'Show where you are?',
  message:
    'Cupstamp uses your position to centre the map and find cafés nearby. It is never stored.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

interface MyPositionButtonProps {
  positionResult: PositionResult;
  onPosition: (position: Coordinates) => void;
}

export function MyPositionButton({ positionResult, onPosition }: MyPositionButtonProps) {
  const { confirm } = useDevice();
  const { status, position, requestPosition } = positionResult;

  async function showPosition() {
    if (status === 'undetermined' && !(await confirm(RATIONALE_DIALOG))) return;
    // A new fix can take seconds, so the known position is shown first.
    if (position) onPosition(position);
    const currentPosition = await requestPosition();
    if (currentPosition) onPosition(currentPosition);
  }

  return (
    <IconButton
      icon="crosshairs-gps"
      label="My position"
      variant="floating"
      isLoading={status === 'locating'}
      onPress={() => void showPosition()}
    />
  );
}
