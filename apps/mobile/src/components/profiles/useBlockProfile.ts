import type { ProfileSummary } from '@/api/types';
import { showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { navigateBack } from '@/lib/navigation';
import { useEnqueue } from '@/offline/hooks';

/** Returns a function that confirms, queues the block, and leaves the blocked member's screen. */
export function useBlockProfile(): (profile: ProfileSummary) => Promise<void> {
  const enqueue = useEnqueue();
  const { confirm } = useDevice();

  return async ({ id, displayName, handle }) => {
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
  };
}
