import { useApiQuery, usePagedQuery } from './queries';
import type { Schemas } from './types';

export type VisitComment = Schemas['Comment'];

export function useInteractions(visitId: string) {
  return useApiQuery('/visits/{visit_id}/interactions', { path: { visit_id: visitId } });
}

export function useComments(visitId: string) {
  return usePagedQuery('/visits/{visit_id}/comments', { path: { visit_id: visitId } });
}
