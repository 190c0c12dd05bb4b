import { router } from 'expo-router';
import { View } from 'react-native';

import { useCacheVisitDetail, type FeedVisit } from '@/api/feeds';
import { useMe } from '@/auth/useAccount';
import { SaveCafeButton } from '@/components/cafes/SaveCafeButton';
import { InteractionBar } from '@/components/interactions/InteractionBar';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Card, Tag, Text, Touchable } from '@/components/ui';
import { VisitScores } from '@/components/visits/VisitScores';
import { useCommentCount } from '@/offline/overlays';
import { createStyles } from '@/theme';
import { VISIBILITY_OPTIONS } from '@/visits/labels';

import { VisitCardHeader } from './VisitCardHeader';

export function VisitCard({ visit }: { visit: FeedVisit }) {
  const styles = useStyles();
  const { cafe } = visit;
  const isOwnVisit = useMe().id === visit.profile.id;
  const commentCount = useCommentCount(visit.id, visit.commentCount);
  const cacheVisitDetail = useCacheVisitDetail();

  function openVisit(section?: 'comments') {
    cacheVisitDetail(visit);
    router.push({ pathname: '/visits/[visitId]', params: { visitId: visit.id, section } });
  }

  return (
    <Card role="article" style={styles.card}>
      <VisitCardHeader visit={visit} isOwnVisit={isOwnVisit} onOpenVisit={() => openVisit()} />
      {/* The key closes the photo viewer if the list recycles this card. */}
      <PhotoGrid key={visit.id} photos={visit.photos} isReportable={!isOwnVisit} />
      <View>
        <Touchable onPress={() => router.push(`/cafes/${cafe.id}`)} style={styles.body}>
          <View style={styles.cafe}>
            <Text variant="subtitle" numberOfLines={3}>
              {cafe.name}
            </Text>
            <Text variant="caption" color="textTertiary">
              {cafe.city}, {cafe.countryName}
            </Text>
          </View>
          <VisitScores visit={visit} />
          {visit.note !== null && (
            <Text variant="callout" color="textSecondary">
              {visit.note}
            </Text>
          )}
        </Touchable>
        {/* A sibling of the body, because a screen reader cannot reach a button inside another. */}
        <SaveCafeButton cafe={cafe} style={styles.bookmark} />
      </View>
      <View style={styles.footer}>
        <InteractionBar
          visitId={visit.id}
          interactions={{ ...visit, commentCount }}
          onPressComments={() => openVisit('comments')}
        />
        <View>
          <AudienceTag visit={visit} />
        </View>
      </View>
    </Card>
  );
}

function AudienceTag({ visit }: { visit: FeedVisit }) {
  if (visit.hidden) return <Tag label="Hidden" icon="eye-off-outline" tone="danger" />;
  if (visit.visibility === 'public') return null;
  const { label, icon } = VISIBILITY_OPTIONS[visit.visibility];
  return <Tag label={label} icon={icon} />;
}

const useStyles = createStyles(({ colors, size, spacing }) => ({
  card: { gap: 10, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  body: { gap: spacing.sm },
  cafe: { paddingRight: size.touchTarget },
  bookmark: { position: 'absolute', top: 0, right: -10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
