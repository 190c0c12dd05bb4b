import { View } from 'react-native';

import type { ReportGroup } from '@/api/reports';
import { Card, SectionLabel, Tag, Text } from '@/components/ui';
import { formatElapsedTime } from '@/lib/elapsedTime';
import { REASON_TEXTS, TARGET_NOUNS } from '@/reports/reasons';
import { createStyles } from '@/theme';

import { ReportActions } from './ReportActions';
import { ReportedContent } from './ReportedContent';

export function ReportCard({ group, now }: { group: ReportGroup; now: Date }) {
  const styles = useStyles();
  return (
    <Card role="article">
      <SectionLabel
        label={`Reported ${TARGET_NOUNS[group.targetType]}`}
        detail={formatElapsedTime(group.createdAt, now)}
      />
      <ReportedContent group={group} />
      <View style={styles.reasons}>
        {group.reasons.map(({ reason, reportCount }) => (
          <Tag
            key={reason}
            label={`${REASON_TEXTS[reason].label}${reportCount > 1 ? ` × ${reportCount}` : ''}`}
            icon="flag"
            tone="accent"
          />
        ))}
      </View>
      {group.details.map((details) => (
        <Text key={details} variant="callout" selectable>
          “{details}”
        </Text>
      ))}
      {/* The key resets the request's state when the list recycles this card. */}
      <ReportActions key={group.id} group={group} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
