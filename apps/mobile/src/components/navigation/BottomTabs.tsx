import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon, Text, Touchable, UnreadMark, type IconName } from '@/components/ui';
import { createStyles } from '@/theme';

/** The inactive and the active icon, by route name. */
const TAB_ICONS: Record<string, [IconName, IconName]> = {
  index: ['map-marker-radius-outline', 'map-marker-radius'],
  explore: ['compass-outline', 'compass'],
  feed: ['coffee-outline', 'coffee'],
  passport: ['passport', 'passport'],
  profile: ['account-circle-outline', 'account-circle'],
};

/** Five labels fit at 320 points up to this scale. iOS shows larger ones on a long press. */
const MAX_LABEL_SCALE = 1.25;

/** `tablist` has no iOS trait, and Android throws on `tabbar`. */
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function BottomTabs({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const options = descriptors[route.key]?.options ?? {};
        const icon = TAB_ICONS[route.name]?.[isActive ? 1 : 0];
        const color = isActive ? 'accent' : 'textTertiary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={[options.title, options.tabBarBadge].filter(Boolean).join(', ')}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={options.title}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              {isActive && <View style={styles.indicator} />}
              {icon && <Icon name={icon} size={24} color={color} />}
              {options.tabBarBadge !== undefined && <UnreadMark style={styles.unreadMark} />}
            </View>
            <Text
              variant={isActive ? 'captionStrong' : 'captionMedium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {options.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: 15,
    backgroundColor: colors.accentSurface,
  },
  unreadMark: { top: 0, right: 10 },
  label: { fontSize: 11, lineHeight: 14 },
}));
