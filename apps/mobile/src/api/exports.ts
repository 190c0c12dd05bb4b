import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/auth/useAccount';
import { useDevice } from '@/device';

import { RequestError } from './errors';
import { usePagedQuery, type QueryOptions } from './queries';
import { invalidatePaths } from './queryKeys';
import { getAuthorizationHeaders } from './transport';
import type { Schemas } from './types';
import { useApi } from './useApi';

export type DataExport = Schemas['Export'];

export function useExports(options?: QueryOptions) {
  return usePagedQuery('/exports', {}, { ...options, isPersisted: false });
}

export function useCreateExport() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/exports'),
    onSuccess: () => invalidatePaths(queryClient, ['/exports']),
  });
}

export function useShareExport({ id, fileName }: DataExport) {
  const { credentials, queryClient } = useAccount();
  const { apiUrl, shareRemoteFile } = useDevice();
  return useMutation({
    mutationFn: async () => {
      // The download bypasses the API client, so this request renews an expired access token.
      await invalidatePaths(queryClient, ['/exports']);
      const headers = getAuthorizationHeaders(
        credentials.store.getState().tokens?.accessToken ?? '',
      );
      const url = `${apiUrl}/exports/${id}/archive`;
      await shareRemoteFile({ url, headers, fileName, mimeType: 'application/zip' }).catch(() => {
        const message = 'The download didn’t finish. Check your connection and free space.';
        throw new RequestError(0, 'download_failed', message);
      });
    },
  });
}
