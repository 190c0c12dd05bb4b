import { useApiQuery, usePagedQuery } from './queries';
import type { Schemas } from './types';

export type VisitComment = Schemas['Comment'];

export function useInteractions(visitId: string, enabled: boolean) {
  return useApiQuery(
    '/visits/{visit_id}/interactions',
    { path: { visit_id: visitId } },
    { enabled },
  );
}

export function useComments(visitId: string, enabled: boolean) {
  return usePagedQuery('/visits/{visit_id}/comments', { path: { visit_id: visitId } }, { enabled });
}
