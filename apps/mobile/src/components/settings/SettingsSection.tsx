import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { MenuGroup, SectionLabel } from '@/components/ui';
import { createStyles } from '@/theme';

export function SettingsSection({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      <MenuGroup>{children}</MenuGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
}));
