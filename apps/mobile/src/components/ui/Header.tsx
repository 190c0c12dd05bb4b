import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation';
import { createStyles } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A tab's title fits beside two buttons at 320 points up to this scale. */
const MAX_TAB_TITLE_SCALE = 1.25;

/** A header does not scroll, so a larger title would leave little room for the content. */
const MAX_TITLE_SCALE = 1.5;

/** The large title of a tab. */
export function TitleHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TAB_TITLE_SCALE}
        style={styles.titles}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

export function BackButton({ isFloating = false }: { isFloating?: boolean }) {
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      variant={isFloating ? 'floating' : 'outlined'}
      onPress={navigateBack}
    />
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, actions }: { title?: string; actions?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={[styles.titles, styles.titlesAfterButton]}>
        {title !== undefined && <HeaderTitle title={title} />}
      </View>
      {actions}
    </View>
  );
}

/** The header of a form that slides up from the bottom. */
export function CloseHeader({ title, overline }: { title: string; overline?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="label" color="textTertiary">
            {overline}
          </Text>
        )}
        <HeaderTitle title={title} />
      </View>
      <IconButton icon="close" label="Close" onPress={navigateBack} />
    </View>
  );
}

function HeaderTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
      {title}
    </Text>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  header: {
    minHeight: size.touchTarget + spacing.sm + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  titlesAfterButton: { marginLeft: spacing.xs },
}));
