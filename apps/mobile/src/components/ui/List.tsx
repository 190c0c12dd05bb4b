import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type RefObject } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/theme';

import { Divider } from './Divider';

function Gap() {
  const styles = useStyles();
  return <View style={styles.gap} />;
}

const SEPARATORS = { line: Divider, gap: Gap, none: undefined };

export interface ListProps<Row> extends Omit<
  FlashListProps<Row>,
  'onRefresh' | 'contentContainerStyle'
> {
  separator?: keyof typeof SEPARATORS;
  /** Enables pull to refresh. The spinner shows until the promise resolves. */
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<FlashListRef<Row> | null>;
}

/** A virtualised list with the screen's side padding and the bottom inset. */
export function List<Row>({ separator = 'line', onRefresh, ref, ...props }: ListProps<Row>) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const defaultRef = useRef<FlashListRef<Row>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  async function refreshRows() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={SEPARATORS[separator]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // When enabled, rows inserted or re-sorted at the top land above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshRows()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  gap: { height: spacing.md },
}));
