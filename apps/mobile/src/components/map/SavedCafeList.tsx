import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { SyncBanner } from '@/components/offline/SyncBanner';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  SearchBox,
  SectionLabel,
  TitleHeader,
  Toolbar,
  Touchable,
} from '@/components/ui';
import { useDevice, type Coordinates } from '@/device';
import { formatDistance } from '@/explore/distance';
import { formatCount } from '@/lib/plural';
import { useNow } from '@/lib/useNow';
import { groupEntriesByCity, searchEntries, type CityGroup, type MapEntry } from '@/map/mapEntries';
import { getDistanceMeters, sortByDistance } from '@/map/regions';
import type { StateFilter } from '@/map/useStateFilter';
import { useSyncNow } from '@/offline/hooks';
import { createStyles } from '@/theme';

import { EntrySummary } from './EntrySummary';
import { NoEntriesState } from './NoEntriesState';
import { StateChips } from './StateChips';

interface SavedCafeListProps {
  hasEntries: boolean;
  filter: StateFilter;
  position: Coordinates | null;
  /** Undefined in a build without a map. */
  onShowMap?: () => void;
}

export function SavedCafeList({ hasEntries, filter, position, onShowMap }: SavedCafeListProps) {
  const styles = useStyles();
  const syncNow = useSyncNow();
  const now = useNow();
  const [query, setQuery] = useState('');
  const entries = position ? sortByDistance(filter.shownEntries, position) : filter.shownEntries;
  const groups = groupEntriesByCity(searchEntries(entries, useDeferredValue(query)));

  function showAllEntries() {
    setQuery('');
    filter.showAllStates();
  }

  const noMatches = (
    <EmptyState
      icon="magnify"
      title="No cafés match"
      message="Try a name, a city or a word from one of your notes."
      action={{ label: 'Show all my cafés', onPress: showAllEntries }}
    />
  );

  return (
    <Screen>
      <TitleHeader
        title="My cafés"
        actions={
          onShowMap && <IconButton icon="map-outline" label="Show map" onPress={onShowMap} />
        }
      />
      {hasEntries && (
        <>
          <Toolbar>
            <SearchBox label="Search my cafés and notes" value={query} onChangeText={setQuery} />
          </Toolbar>
          <StateChips filter={filter} />
        </>
      )}
      <SyncBanner style={styles.banner} />
      <List
        data={groups.flatMap((group) => [group, ...group.entries])}
        keyExtractor={(row) => (isCityGroup(row) ? row.key : row.id)}
        getItemType={(row) => (isCityGroup(row) ? 'city' : 'cafe')}
        renderItem={({ item }) =>
          isCityGroup(item) ? (
            <CityRow group={item} />
          ) : (
            <EntryRow entry={item} position={position} now={now} />
          )
        }
        ListEmptyComponent={hasEntries ? noMatches : <NoEntriesState />}
        separator="none"
        onRefresh={syncNow}
      />
    </Screen>
  );
}

function isCityGroup(row: CityGroup | MapEntry): row is CityGroup {
  return 'entries' in row;
}

function CityRow({ group }: { group: CityGroup }) {
  const styles = useStyles();
  return (
    <SectionLabel
      label={group.title}
      detail={formatCount(group.entries.length, 'café')}
      style={styles.cityRow}
    />
  );
}

interface EntryRowProps {
  entry: MapEntry;
  position: Coordinates | null;
  now: Date;
}

function EntryRow({ entry, position, now }: EntryRowProps) {
  const styles = useStyles();
  const { measurementSystem } = useDevice();
  const distance =
    position && formatDistance(getDistanceMeters(position, entry), measurementSystem);
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/cafes/${entry.id}`)}
      style={styles.entryRow}
    >
      <EntrySummary entry={entry} now={now} locationText={distance} nameVariant="bodyStrong" />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  cityRow: { paddingTop: spacing.lg, paddingBottom: spacing.xxs },
  entryRow: { paddingVertical: 10 },
}));
