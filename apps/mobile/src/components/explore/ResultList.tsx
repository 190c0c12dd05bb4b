import { useState } from 'react';
import { View } from 'react-native';

import { useAutoPaging } from '@/api/useAutoPaging';
import type { KnownCafe } from '@/cafes/knownCafes';
import { PagedList, RowsSkeleton, SectionLabel } from '@/components/ui';
import { useAreaCafes } from '@/explore/useAreaCafes';
import { useNow } from '@/lib/useNow';
import { createStyles } from '@/theme';

import { CafeRow } from './CafeRow';
import { NoCafesState, type AreaResultsProps } from './NoCafesState';
import { openNewCafeForm } from './openNewCafeForm';
import { ResultsFooter } from './ResultsFooter';
import { SearchErrorBanner } from './SearchErrorBanner';

const FIRST_SCREEN_ROW_COUNT = 10;

export function ResultList(props: AreaResultsProps) {
  const { area, filters } = props;
  const styles = useStyles();
  const now = useNow();
  const { query, cafes } = useAreaCafes(area, filters, now);
  const [minRowCount, setMinRowCount] = useState(FIRST_SCREEN_ROW_COUNT);
  const fetchedRowCount = query.data?.length ?? 0;
  useAutoPaging(query, fetchedRowCount < minRowCount);

  const areaName = area.source === 'city' ? area.name : (cafes[0]?.city ?? 'This area');
  const skeleton = <RowsSkeleton leading="thumbnail" />;
  return (
    <PagedList<KnownCafe>
      query={query}
      rows={cafes}
      renderRow={(cafe) => <CafeRow cafe={cafe} origin={area} now={now} />}
      onEndReached={() => setMinRowCount(Math.max(minRowCount, fetchedRowCount + 1))}
      header={
        cafes.length > 0 && (
          <View style={styles.header}>
            {query.isLoadingError && !query.error.isOffline && <SearchErrorBanner query={query} />}
            <SectionLabel label={areaName} detail="Nearest first" />
          </View>
        )
      }
      footer={cafes.length > 0 && <ResultsFooter onAddCafe={() => openNewCafeForm(area)} />}
      skeleton={skeleton}
      empty={query.hasNextPage ? skeleton : <NoCafesState {...props} />}
      errorTitle="The cafés didn’t load"
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingTop: spacing.sm },
}));
