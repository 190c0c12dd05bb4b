import { router } from 'expo-router';

import { useMe } from '@/auth/useAccount';
import { Card, EmptyState, List } from '@/components/ui';
import { useSyncNow } from '@/offline/hooks';
import { buildPassportRows } from '@/passport/passportRows';
import { countPassport, type StampedVisit } from '@/passport/stamps';
import { createStyles } from '@/theme';

import { PassportCover } from './PassportCover';
import { PassportPageRow } from './PassportPageRow';

export function UnstampedPage() {
  const styles = useStyles();
  return (
    <Card style={styles.unstampedPage}>
      <EmptyState
        icon="stamper"
        title="No stamps yet"
        message="Every café you visit leaves one here."
        action={{ label: 'Log your first visit', onPress: () => router.navigate('/explore') }}
      />
    </Card>
  );
}

export function PassportPages({ stamps }: { stamps: StampedVisit[] }) {
  const me = useMe();
  const syncNow = useSyncNow();
  return (
    <List
      data={buildPassportRows(stamps)}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <PassportPageRow row={item} />}
      separator="none"
      ListHeaderComponent={
        <PassportCover holderName={me.displayName} counts={countPassport(stamps)} />
      }
      ListEmptyComponent={UnstampedPage}
      onRefresh={syncNow}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  unstampedPage: { flexGrow: 1, marginTop: spacing.md, padding: 0 },
}));
