import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import { useEnqueue } from '@/offline/hooks';
import { useLikeState } from '@/offline/overlays';
import { createStyles } from '@/theme';

import { CountButton } from './CountButton';

interface InteractionBarProps {
  visitId: string;
  interactions: Schemas['Interactions'];
  onPressComments: () => void;
  style?: StyleProp<ViewStyle>;
}

export function InteractionBar({
  visitId,
  interactions,
  onPressComments,
  style,
}: InteractionBarProps) {
  const styles = useStyles();
  const enqueue = useEnqueue();
  const { haptics } = useDevice();
  const { isLiked, likeCount } = useLikeState(visitId, interactions);

  function toggleLike() {
    haptics.playSelection();
    enqueue({ type: 'setLike', visitId, isLiked: !isLiked });
  }

  return (
    <View style={[styles.bar, style]}>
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

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
}));
