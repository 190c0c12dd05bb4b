import { useApiQuery, usePagedQuery, type QueryOptions } from './queries';
import type { Schemas } from './types';

export type ProfileDetail = Schemas['ProfileDetail'];
export type ProfileRow = Schemas['ProfileRow'];
export type FollowState = ProfileRow['followState'];

export function useProfile(profileId: string) {
  return useApiQuery('/profiles/{profile_id}', { path: { profile_id: profileId } });
}

export function useProfileVisits(profileId: string) {
  return usePagedQuery('/profiles/{profile_id}/visits', { path: { profile_id: profileId } });
}

export function useFollowers(profileId: string) {
  return usePagedQuery('/profiles/{profile_id}/followers', { path: { profile_id: profileId } });
}

export function useFollowees(profileId: string) {
  return usePagedQuery('/profiles/{profile_id}/following', { path: { profile_id: profileId } });
}

export function useProfileSearch(searchText: string) {
  return usePagedQuery(
    '/profiles',
    { query: { q: searchText } },
    { keepPreviousData: true, isPersisted: false },
  );
}

export function useSuggestedProfiles(options?: QueryOptions) {
  return usePagedQuery('/profiles/suggestions', {}, options);
}

export function useBlockedProfiles() {
  return usePagedQuery('/blocks', {});
}
