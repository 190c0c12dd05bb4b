import type { FeedVisit } from '@/api/feeds';
import { useInteractions } from '@/api/interactions';

import { VisitCard } from './VisitCard';

/** The feed's query no longer updates `visit`, so its likes and its removal are read separately. */
export function RetainedVisitCard({ visit }: { visit: FeedVisit }) {
  const { data: interactions, error } = useInteractions(visit.id);
  return error?.status === 404 ? null : <VisitCard visit={{ ...visit, ...interactions }} />;
}
