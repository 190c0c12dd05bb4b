import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMe } from '@/auth/useAccount';
import { VisitInteractions } from '@/components/interactions/VisitInteractions';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { BackHeader, Screen } from '@/components/ui';
import type { LocalVisit } from '@/offline/types';
import { createStyles } from '@/theme';

import { RatingCard } from './RatingCard';
import { VisitHeading, type VisitHeadingProps } from './VisitHeading';

interface VisitDetailProps {
  visit: Omit<LocalVisit, 'createdAt'>;
  cafe: VisitHeadingProps['cafe'];
  ownerId: string;
  actions: ReactNode;
  author?: ReactNode;
  status?: ReactNode;
}

/** The screen of one visit, whoever logged it. */
export function VisitDetail({ visit, cafe, ownerId, actions, author, status }: VisitDetailProps) {
  const styles = useStyles();
  const me = useMe();
  return (
    <Screen>
      <BackHeader actions={actions} />
      <VisitInteractions
        visitId={visit.id}
        ownerId={ownerId}
        header={
          <View style={styles.content}>
            <VisitHeading visit={visit} cafe={cafe} />
            <RatingCard visit={visit} header={author} />
            {status}
            <PhotoGrid photos={visit.photos} isReportable={ownerId !== me.id} />
          </View>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md },
}));
