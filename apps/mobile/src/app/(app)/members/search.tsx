import { useState } from 'react';

import { useProfileSearch, useSuggestedProfiles } from '@/api/profiles';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { ProfileList } from '@/components/profiles/ProfileList';
import { BackHeader, EmptyState, Screen, SearchBox, SectionLabel, Toolbar } from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

export default function ProfileSearchScreen() {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim().replace(/^@/, ''));
  return (
    <Screen>
      <BackHeader title="Find people" />
      <Toolbar>
        <SearchBox label="Search by name or handle" value={text} onChangeText={setText} />
        <SyncBanner />
      </Toolbar>
      {searchText ? <SearchResults searchText={searchText} /> : <Suggestions />}
    </Screen>
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  const query = useProfileSearch(searchText);
  return (
    <ProfileList
      query={query}
      empty={
        <EmptyState
          icon="account-question-outline"
          title="Nobody by that name"
          message="Check the spelling, or ask for their handle."
        />
      }
    />
  );
}

function Suggestions() {
  const query = useSuggestedProfiles();
  return (
    <ProfileList
      query={query}
      header={Boolean(query.data?.length) && <SectionLabel label="People to follow" />}
      empty={
        <EmptyState
          icon="account-search-outline"
          title="Whose taste do you trust?"
          message="Follow them to see where they’d go back."
        />
      }
    />
  );
}
