import { StyleSheet, View } from 'react-native';

import type { Interactions } from '@/api/interactions';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import { useEnqueue } from '@/offline/hooks';
import { useLikeState } from '@/offline/overlays';

import { CountButton } from './CountButton';

interface InteractionBarProps {
  visitId: string;
  interactions: Interactions;
  onPressComments: () => void;
}

export function InteractionBar({ visitId, interactions, onPressComments }: InteractionBarProps) {
  const enqueue = useEnqueue();
  const { haptics } = useDevice();
  const { isLiked, likeCount } = useLikeState(visitId, interactions);

  function toggleLike() {
    haptics.playSelection();
    enqueue({ type: 'setLike', visitId, isLiked: !isLiked });
  }

  return (
    <View style={styles.bar}>
      {/* Not a heart: that glyph means "go back". */}
      <CountButton
        icon={isLiked ? 'thumb-up' : 'thumb-up-outline'}
        verb="Like"
        count={likeCount}
        label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        isActive={isLiked}
        onPress={toggleLike}
      />
      <CountButton
        icon="comment-outline"
        verb="Comment"
        count={interactions.commentCount}
        label={`Comment, ${formatCount(interactions.commentCount, 'comment')}`}
        onPress={onPressComments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
});
