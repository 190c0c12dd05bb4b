import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useActivity, useMarkActivityRead } from '@/api/activity';
import { EmptyState, PagedList, RowsSkeleton } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { useIsOffline } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';

import { NotificationRow } from './NotificationRow';

/** Marks the notifications as read at once, and shows them as new until the list closes. */
export function NotificationList() {
  const now = useNow();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { blocks } = usePendingRelations();
  const { mutate: markRead } = useMarkActivityRead();
  const query = useActivity();
  const notifications = query.data ?? [];

  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const [oldestNewId, setOldestNewId] = useState(Infinity);
  const oldestUnreadId = Math.min(...unreadIds);
  if (oldestUnreadId < oldestNewId) setOldestNewId(oldestUnreadId);

  const latestUnreadId = unreadIds[0];
  useEffect(() => {
    if (latestUnreadId !== undefined && isFocused && !isOffline) markRead(latestUnreadId);
  }, [latestUnreadId, isFocused, isOffline, markRead]);

  return (
    <PagedList
      query={query}
      rows={notifications.filter(({ actor }) => !blocks.get(actor.id))}
      renderRow={(notification) => (
        <NotificationRow
          notification={notification}
          isNew={notification.id >= oldestNewId}
          now={now}
        />
      )}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={
        <EmptyState
          icon="bell-outline"
          title="All quiet"
          message="New followers, likes and comments show up here."
          action={{ label: 'Find people', onPress: () => router.push('/members/search') }}
        />
      }
      errorTitle="Your activity didn’t load"
    />
  );
}
