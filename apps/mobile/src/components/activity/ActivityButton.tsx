import { router } from 'expo-router';

import { useUnreadActivityCount } from '@/api/activity';
import { IconButton } from '@/components/ui';

export function ActivityButton() {
  const unreadCount = useUnreadActivityCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Activity, ${unreadCount} unread` : 'Activity'}
      hasBadge={unreadCount > 0}
      onPress={() => router.push('/activity')}
    />
  );
}
