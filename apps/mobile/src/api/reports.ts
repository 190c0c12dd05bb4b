import { useMutation, useQueryClient } from '@tanstack/react-query';

import { RELATION_PATHS } from '@/offline/queryUpdater';

import { useApiQuery, usePagedQuery } from './queries';
import { invalidatePaths } from './queryKeys';
import type { Schemas } from './types';
import { useApi } from './useApi';

export type ReportGroup = Schemas['ReportGroup'];
export type ReportTargetType = ReportGroup['targetType'];
export type ReportReason = Schemas['ReasonCount']['reason'];
export type ReportAction = 'hide' | 'dismiss' | 'suspend';
export type CafeCorrection = Schemas['PatchedCafeCorrectionRequest'];

/** Reported content may be private, so it is not stored on the moderator's phone. */
const MODERATION_QUERY_OPTIONS = { isPersisted: false, staleTime: 0 };

export function useReportGroups() {
  return usePagedQuery('/reports', {}, MODERATION_QUERY_OPTIONS);
}

export function useCorrectableCafe(cafeId: string) {
  return useApiQuery(
    '/moderation/cafes/{cafe_id}',
    { path: { cafe_id: cafeId } },
    MODERATION_QUERY_OPTIONS,
  );
}

/** The returned function resolves once the report list is current. */
function useInvalidateModeratedData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    void invalidatePaths(queryClient, [...RELATION_PATHS, '/moderation']);
    return invalidatePaths(queryClient, ['/reports']);
  };
}

export function useSettleReport() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ reportId, action }: { reportId: string; action: ReportAction }) =>
      api.post(`/reports/{report_id}/${action}`, { path: { report_id: reportId } }),
    // After a failure too, because another moderator may have settled the report.
    onSettled: useInvalidateModeratedData(),
  });
}

export function useCorrectCafe(cafeId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (correction: CafeCorrection) =>
      api.patch('/moderation/cafes/{cafe_id}', { path: { cafe_id: cafeId }, body: correction }),
    onSuccess: useInvalidateModeratedData(),
  });
}
