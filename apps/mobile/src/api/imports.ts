import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { PickedDocument } from '@/device';

import { RequestError } from './errors';
import { useApiQuery, type QueryOptions } from './queries';
import { invalidatePaths } from './queryKeys';
import type { Schemas } from './types';
import { useApi } from './useApi';

export type CafeImport = Schemas['Import'];
export type ImportRow = Schemas['ImportRow'];
export type ImportChoice = Schemas['ImportChoiceRequest'];

/** The server's limit, checked here too so that a larger file is not uploaded first. */
const MAX_FILE_BYTES = 10_000_000;

export function useImport(importId: string | null, options?: QueryOptions) {
  return useApiQuery(
    '/imports/{import_id}',
    { path: { import_id: importId ?? '' } },
    { ...options, enabled: importId !== null, isPersisted: false },
  );
}

export function useCreateImport() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ file, sizeBytes }: PickedDocument) => {
      if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
        const message = 'This file is larger than 10 MB. Split it and import each part.';
        throw new RequestError(413, 'too_large', message);
      }
      const body = new FormData();
      // React Native's FormData also takes `{ uri, name, type }`, which the DOM types lack.
      body.append('file', file as Blob);
      return api.post('/imports', { body });
    },
  });
}

export function useSetImportCities(importId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cityIds: number[]) =>
      api.put('/imports/{import_id}/cities', { path: { import_id: importId }, body: { cityIds } }),
    onSettled: () => invalidatePaths(queryClient, ['/imports']),
  });
}

export function useConfirmImport(importId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (choices: ImportChoice[]) =>
      api.post('/imports/{import_id}/confirm', {
        path: { import_id: importId },
        body: { choices },
      }),
    onSettled: () => invalidatePaths(queryClient, ['/imports']),
  });
}
