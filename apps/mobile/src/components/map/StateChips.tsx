import { ScrollView, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { SAVE_STATE_LABELS, SAVE_STATES } from '@/map/saveStates';
import type { StateFilter } from '@/map/useStateFilter';
import { createStyles } from '@/theme';

import { PinGlyph } from './PinGlyph';

const GLYPH_SIZE = 22;
/** A scroll view clips its content, so it is padded by the extent of the chips' shadow. */
const SHADOW_EXTENT = 14;

export function StateChips({ filter, isFloating }: { filter: StateFilter; isFloating?: boolean }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, isFloating && styles.floatingRowContent]}
    >
      {SAVE_STATES.map((state) => {
        const isShown = !filter.hiddenStates.includes(state);
        return (
          <Touchable
            key={state}
            role="checkbox"
            aria-checked={isShown}
            aria-label={`${SAVE_STATE_LABELS[state]}, ${formatCount(filter.counts[state], 'café')}`}
            onPress={() => filter.toggleState(state)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isFloating && styles.floating, !isShown && styles.hidden]}>
              {isShown ? (
                <PinGlyph state={state} size={GLYPH_SIZE} />
              ) : (
                <Icon name="eye-off-outline" size={16} color="textTertiary" style={styles.icon} />
              )}
              <Text variant="captionMedium" color={isShown ? 'textPrimary' : 'textTertiary'}>
                {SAVE_STATE_LABELS[state]}
              </Text>
              <Text variant="labelStrong" color="textTertiary">
                {filter.counts[state]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, radius, size, spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: -SHADOW_EXTENT },
  rowContent: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: SHADOW_EXTENT },
  floatingRowContent: { paddingHorizontal: SHADOW_EXTENT },
  touchTarget: { minHeight: size.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: floatingShadow,
  hidden: { backgroundColor: colors.surfaceMuted },
  icon: { width: GLYPH_SIZE, textAlign: 'center' },
}));
