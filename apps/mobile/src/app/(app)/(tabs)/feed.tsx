import { router } from 'expo-router';
import { useState } from 'react';

import type { FeedKind } from '@/api/feeds';
import { ActivityButton } from '@/components/activity/ActivityButton';
import { FeedList } from '@/components/feed/FeedList';
import { SyncBanner } from '@/components/offline/SyncBanner';
import {
  IconButton,
  Screen,
  SegmentedControl,
  TitleHeader,
  Toolbar,
  type Segment,
} from '@/components/ui';

const FEEDS: Segment<FeedKind>[] = [
  { value: 'following', label: 'Following' },
  { value: 'community', label: 'Community' },
];

export default function FeedScreen() {
  const [kind, setKind] = useState<FeedKind>('following');
  return (
    <Screen>
      <TitleHeader
        title="Feed"
        actions={
          <>
            <IconButton
              icon="account-search-outline"
              label="Search members"
              onPress={() => router.push('/members/search')}
            />
            <ActivityButton />
          </>
        }
      />
      <Toolbar>
        <SegmentedControl label="Feed" segments={FEEDS} value={kind} onChange={setKind} />
        <SyncBanner />
      </Toolbar>
      <FeedList key={kind} kind={kind} />
    </Screen>
  );
}
