import { router } from 'expo-router';

import { useMe } from '@/auth/useAccount';
import { IconButton } from '@/components/ui';
import type { StampedVisit } from '@/passport/stamps';

import { VisitDetail } from './VisitDetail';
import { VisitStatus } from './VisitStatus';

export function OwnVisitDetail({ visit, cafe, onDelete }: StampedVisit & { onDelete: () => void }) {
  const me = useMe();
  return (
    <VisitDetail
      visit={visit}
      cafe={cafe}
      ownerId={me.id}
      status={<VisitStatus visit={visit} />}
      actions={
        <>
          <IconButton
            icon="share-variant-outline"
            label="Share stamp"
            onPress={() => router.push({ pathname: '/share', params: { visitId: visit.id } })}
          />
          <IconButton
            icon="pencil-outline"
            label="Edit visit"
            onPress={() => router.push(`/visits/${visit.id}/edit`)}
          />
          <IconButton icon="trash-can-outline" label="Delete visit" onPress={onDelete} />
        </>
      }
    />
  );
}
