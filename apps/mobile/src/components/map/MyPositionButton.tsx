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
  const { status, requestPosition } = positionResult;

  async function showPosition() {
    if (status === 'undetermined' && !(await confirm(RATIONALE_DIALOG))) return;
    const position = await requestPosition();
    if (position) onPosition(position);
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
