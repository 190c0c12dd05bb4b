import { useState } from 'react';

import { useSetImportCities, type CafeImport } from '@/api/imports';
import { useCitiesByName, type City } from '@/api/places';
import { CityRow } from '@/components/explore/CityRow';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import { EmptyState, PagedList, RowsSkeleton, SearchBox, Toolbar } from '@/components/ui';
import { listUnlocatedRows } from '@/imports/reviewItems';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { UnlocatedRows } from './UnlocatedRows';

interface CityPickerProps {
  cafeImport: CafeImport;
  onAdded?: () => void;
}

export function CityPicker({ cafeImport, onAdded }: CityPickerProps) {
  const setCities = useSetImportCities(cafeImport.id);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  function addCity(city: City) {
    const cityIds = [...cafeImport.cities, city].map(({ id }) => id);
    setCities.mutate(cityIds, { onSuccess: onAdded });
  }

  return (
    <>
      <Toolbar>
        <SearchBox label="Search a city" autoFocus value={text} onChangeText={setText} />
        <ConnectionNotice activity="Importing" error={setCities.error} />
        {setCities.isPending && <RowsSkeleton leading="avatar" />}
      </Toolbar>
      {query === '' && <UnlocatedRows rows={listUnlocatedRows(cafeImport.rows)} />}
      {query !== '' && !setCities.isPending && <CityResults query={query} onChoose={addCity} />}
    </>
  );
}

function CityResults({ query, onChoose }: { query: string; onChoose: (city: City) => void }) {
  return (
    <PagedList
      query={useCitiesByName(query)}
      renderRow={(city) => <CityRow city={city} onChoose={() => onChoose(city)} />}
      separator="none"
      skeleton={<RowsSkeleton leading="avatar" />}
      errorTitle="The search didn’t load"
      empty={
        <EmptyState
          icon="city-variant-outline"
          title="No such city"
          message="Check the spelling, or try a larger city nearby."
        />
      }
    />
  );
}
