import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiQuery, usePagedQuery } from './queries';
import { invalidatePaths } from './queryKeys';
import type { Schemas } from './types';
import { useApi } from './useApi';

export type ActivityNotification = Schemas['Notification'];

export function useActivity() {
  return usePagedQuery('/activity', {}, { staleTime: 0 });
}

export function useFollowRequests() {
  return usePagedQuery('/follow-requests', {}, { staleTime: 0 });
}

export function useUnreadActivityCount(): number {
  return useApiQuery('/activity/unread').data?.unreadCount ?? 0;
}

export function useMarkActivityRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (latestId: number) => api.post('/activity/read', { body: { latestId } }),
    onSuccess: () => invalidatePaths(queryClient, ['/activity']),
  });
}
