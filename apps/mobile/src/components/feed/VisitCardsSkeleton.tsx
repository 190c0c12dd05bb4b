import { View } from 'react-native';

import { Card, LoadingState, SkeletonBlock } from '@/components/ui';
import { createStyles } from '@/theme';

export function VisitCardsSkeleton() {
  return (
    <LoadingState>
      <CardSkeleton hasPhoto />
      <CardSkeleton hasPhoto={false} />
    </LoadingState>
  );
}

function CardSkeleton({ hasPhoto }: { hasPhoto: boolean }) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.author}>
        <SkeletonBlock width={36} height={36} radius={18} />
        <SkeletonBlock width="40%" height={14} />
      </View>
      {hasPhoto && <SkeletonBlock height={190} radius={14} />}
      <SkeletonBlock width="55%" height={18} />
      <SkeletonBlock width="70%" height={12} />
      <SkeletonBlock width="90%" height={12} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
