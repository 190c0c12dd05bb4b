import { View } from 'react-native';

import type { ProfileSummary } from '@/api/types';
import { Button, Tag } from '@/components/ui';
import { useEnqueue } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';
import { createStyles } from '@/theme';

export function FollowRequestActions({ profile }: { profile: ProfileSummary }) {
  const styles = useStyles();
  const enqueue = useEnqueue();
  const queuedApproval = usePendingRelations().followers.get(profile.id);
  const answerRequest = (isApproved: boolean) =>
    enqueue({ type: 'setFollower', profile, isApproved });

  return (
    <View style={styles.actions}>
      {queuedApproval === undefined ? (
        <>
          <Button
            label="Approve"
            aria-label={`Approve ${profile.displayName}`}
            size="small"
            onPress={() => answerRequest(true)}
          />
          <Button
            label="Decline"
            aria-label={`Decline ${profile.displayName}`}
            variant="secondary"
            size="small"
            onPress={() => answerRequest(false)}
          />
        </>
      ) : (
        <Tag label={queuedApproval ? 'Approved' : 'Declined'} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
