import { useApiQuery } from './queries';
import type { Schemas } from './types';

export type Visit = Schemas['Visit'];

export function useVisit(visitId: string) {
  return useApiQuery('/visits/{visit_id}', { path: { visit_id: visitId } });
}
