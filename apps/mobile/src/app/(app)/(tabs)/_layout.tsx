import { Tabs } from 'expo-router/js-tabs';

import { useUnreadActivityCount } from '@/api/activity';
import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useSyncStatus } from '@/offline/hooks';
import { useDraftRecovery } from '@/visits/useDraftRecovery';

export default function TabsLayout() {
  const unreadCount = useUnreadActivityCount();
  const { rejectedCount } = useSyncStatus();
  useDraftRecovery();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Map' }} />
      <Tabs.Screen name="explore" options={{ title: 'Explore' }} />
      <Tabs.Screen
        name="feed"
        options={{ title: 'Feed', tabBarBadge: unreadCount > 0 ? 'new activity' : undefined }}
      />
      <Tabs.Screen name="passport" options={{ title: 'Passport' }} />
      <Tabs.Screen
        name="profile"
        options={{
          title: 'Profile',
          tabBarBadge: rejectedCount > 0 ? 'needs attention' : undefined,
        }}
      />
    </Tabs>
  );
}
