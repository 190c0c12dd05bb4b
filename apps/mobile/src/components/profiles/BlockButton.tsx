import type { ProfileSummary } from '@/api/types';
import { Button, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { navigateBack } from '@/lib/navigation';
import { useEnqueue } from '@/offline/hooks';

/** Confirms, queues the block, and leaves the blocked member's screen. */
export function BlockButton({ profile }: { profile: ProfileSummary }) {
  const enqueue = useEnqueue();
  const { confirm } = useDevice();
  const { id, displayName, handle } = profile;

  async function blockProfile() {
    const isConfirmed = await confirm({
      title: `Block ${displayName}?`,
      message:
        'You’ll stop following each other and won’t see each other anywhere in Cupstamp. We won’t tell them.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    enqueue({ type: 'setBlock', profile: { id, displayName, handle }, isBlocked: true });
    showToast(`You blocked ${displayName}. You can undo this in Settings.`);
    navigateBack();
  }

  return (
    <Button label="Block" variant="secondary" size="small" onPress={() => void blockProfile()} />
  );
}
