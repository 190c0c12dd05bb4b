import { GoBackTag, Scores } from '@/components/ui';
import type { VisitFields } from '@/offline/types';

interface VisitScoresProps {
  visit: Pick<VisitFields, 'cupScore' | 'roomScore' | 'wouldGoBack'>;
}

export function VisitScores({ visit }: VisitScoresProps) {
  const tag = <GoBackTag wouldGoBack={visit.wouldGoBack} />;
  return <Scores cup={visit.cupScore} room={visit.roomScore} tag={tag} />;
}
