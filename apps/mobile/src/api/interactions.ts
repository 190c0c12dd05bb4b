import { useApiQuery, usePagedQuery, type QueryOptions } from './queries';
import type { Schemas } from './types';

export type Interactions = Schemas['Interactions'];
export type VisitComment = Schemas['Comment'];

export function useInteractions(visitId: string, options?: QueryOptions) {
  return useApiQuery('/visits/{visit_id}/interactions', { path: { visit_id: visitId } }, options);
}

export function useComments(visitId: string) {
  return usePagedQuery('/visits/{visit_id}/comments', { path: { visit_id: visitId } });
}
