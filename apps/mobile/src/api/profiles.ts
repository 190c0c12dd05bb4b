import { useApiQuery, usePagedQuery } from './queries';
import type { Schemas } from './types';

export type ProfileDetail = Schemas['ProfileDetail'];
export type ProfileRow = Schemas['ProfileRow'];
export type FollowState = ProfileRow['followState'];

export function useProfile(profileId: string) {
  return useApiQuery('/profiles/{profileId}', { path: { profileId } });
}

export function useProfileVisits(profileId: string) {
  return usePagedQuery('/profiles/{profileId}/visits', { path: { profileId } });
}

export function useFollowers(profileId: string) {
  return usePagedQuery('/profiles/{profileId}/followers', { path: { profileId } });
}

export function useFollowees(profileId: string) {
  return usePagedQuery('/profiles/{profileId}/following', { path: { profileId } });
}

export function useProfileSearch(searchText: string) {
  return usePagedQuery(
    '/profiles',
    { query: { q: searchText } },
    { keepPreviousData: true, isPersisted: false },
  );
}

export function useSuggestedProfiles() {
  return usePagedQuery('/profiles/suggestions', {});
}

export function useBlockedProfiles() {
  return usePagedQuery('/blocks', {});
}
