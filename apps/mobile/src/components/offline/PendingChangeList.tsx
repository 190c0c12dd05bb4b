import { EmptyState, List, SectionLabel } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { formatCount } from '@/lib/plural';
import { useLocalState, useSyncNow } from '@/offline/hooks';
import { listPendingChanges } from '@/offline/queue';
import type { QueueEntry } from '@/offline/types';
import { createStyles } from '@/theme';

import { PendingChangeCard } from './PendingChangeCard';

const SECTIONS = [
  { status: 'rejected', label: 'Needs your attention' },
  { status: 'waiting', label: 'Waiting to sync' },
];

type Row = QueueEntry | { id: string; label: string; changeCount: number };

function buildRows(changes: QueueEntry[]): Row[] {
  return SECTIONS.flatMap(({ status, label }) => {
    const entries = changes.filter((entry) => entry.status === status);
    if (entries.length === 0) return [];
    return [{ id: status, label, changeCount: entries.length }, ...entries];
  });
}

export function PendingChangeList() {
  const styles = useStyles();
  const queue = useLocalState((state) => state.queue);
  const syncNow = useSyncNow();

  return (
    <List
      data={buildRows(listPendingChanges(queue))}
      keyExtractor={(row) => String(row.id)}
      getItemType={(row) => ('label' in row ? 'section' : 'change')}
      renderItem={({ item }) =>
        'label' in item ? (
          <SectionLabel
            label={item.label}
            detail={formatCount(item.changeCount, 'change')}
            style={styles.section}
          />
        ) : (
          <PendingChangeCard entry={item} />
        )
      }
      separator="gap"
      onRefresh={syncNow}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-check-outline"
          title="Everything is synced"
          message="Changes you make offline wait here until you’re back online."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginTop: spacing.sm },
}));
