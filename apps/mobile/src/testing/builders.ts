import type { FeedVisit } from '@/api/feeds';
import type { ProfileDetail } from '@/api/profiles';
import type { CafeWithHours, Me, OwnVisit, Photo, ProfileSummary, SavedCafe } from '@/api/types';
import type { PendingPhoto, VisitFields } from '@/offline/types';

/** Returns a function that builds `defaults` with the given fields replaced. */
export function createBuilder<Value>(defaults: Value): (fields?: Partial<Value>) => Value {
  return (fields) => ({ ...defaults, ...fields });
}

export const buildMe = createBuilder<Me>({
  id: 'profile-mara',
  email: 'mara@example.com',
  displayName: 'Mara Lindqvist',
  handle: 'mara',
  isModerator: false,
  approvesFollowers: false,
});

export const buildProfile = createBuilder<ProfileSummary>({
  id: 'profile-jonas',
  displayName: 'Jonas Weber',
  handle: 'jonas',
});

export const buildCafe = createBuilder<CafeWithHours>({
  id: 'cafe-1',
  name: 'Café Aurora',
  address: 'Esplanadi 1',
  city: 'Helsinki',
  cityId: 658225,
  countryCode: 'FI',
  countryName: 'Finland',
  timeZone: 'Europe/Helsinki',
  lat: 60.1699,
  lng: 24.9384,
  hoursText: null,
  website: null,
  isClosed: false,
  openIntervals: null,
  hoursValidUntil: '2025-03-28T00:00:00+02:00',
});

export const buildSavedCafe = createBuilder<SavedCafe>({
  cafeId: 'cafe-1',
  state: 'want_to_try',
  note: null,
  updatedAt: '2025-03-14T10:00:00Z',
});

export const buildVisitFields = createBuilder<VisitFields>({
  visitedOn: '2025-03-14',
  drink: null,
  cupScore: 4,
  roomScore: 3,
  wouldGoBack: true,
  note: null,
  visibility: 'public',
});

export const buildVisit = createBuilder<OwnVisit>({
  ...buildVisitFields(),
  id: 'visit-1',
  cafeId: 'cafe-1',
  hidden: false,
  photos: [],
  createdAt: '2025-03-14T10:00:00Z',
});

export const buildPhoto = createBuilder<Photo>({
  id: 'photo-1',
  storageKey: 'key-1',
  width: 1600,
  height: 1200,
  hidden: false,
});

export const buildPendingPhoto = createBuilder<PendingPhoto>({
  id: 'photo-1',
  fileName: 'photo-1.jpg',
  width: 1600,
  height: 1200,
});

export const buildFeedVisit = createBuilder<FeedVisit>({
  ...buildVisit(),
  cafe: buildCafe(),
  profile: buildProfile(),
  likeCount: 0,
  commentCount: 0,
  isLiked: false,
});

export const buildProfileDetail = createBuilder<ProfileDetail>({
  ...buildProfile(),
  followState: 'none',
  approvesFollowers: false,
  followsViewer: false,
  followerCount: 1,
  followingCount: 4,
  passport: { stampCount: 12, cafeCount: 9, cityCount: 3, countryCount: 2 },
});
