import { View } from 'react-native';

import { EmptyState, List, RowsSkeleton, SectionLabel } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { useExploreStore } from '@/stores/exploreStore';
import { createStyles } from '@/theme';

import { CafeRow } from './CafeRow';

/** Explore before a position or a city is known. */
export function NoAreaState({
  isLocating,
  onSearch,
}: {
  isLocating: boolean;
  onSearch: () => void;
}) {
  const styles = useStyles();
  const now = useNow();
  const recentCafes = useExploreStore((state) => state.recentCafes);

  if (isLocating) {
    return (
      <View style={styles.skeleton}>
        <RowsSkeleton leading="thumbnail" />
      </View>
    );
  }
  return (
    <List
      data={recentCafes}
      keyExtractor={(cafe) => cafe.id}
      renderItem={({ item }) => (
        <CafeRow cafe={item} origin={null} now={now} locationText={item.city} />
      )}
      ListHeaderComponent={
        recentCafes.length > 0 ? <SectionLabel label="Recently seen" style={styles.label} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="compass-outline"
          title="Where to?"
          message="Pick a city to see its cafés, or look one up by name."
          action={{ label: 'Search a city', onPress: onSearch }}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { paddingHorizontal: spacing.screen },
  label: { paddingTop: spacing.sm },
}));
