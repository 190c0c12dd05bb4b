import { defineRequestScenes, type Scene } from '../scene';
import { fillField, overrideResponse, pressControl, scrollToEnd, waitForText } from '../steps';

const clearList = (path: string) => overrideResponse(path, { results: [], next: null });

export const COMMUNITY_SCENES: Scene[] = [
  ...defineRequestScenes('feed', { path: '/feed' }),
  { name: 'feed/empty', path: '/feed', account: 'new' },
  { name: 'feed/offline-uncached', path: '/feed', device: { isOffline: true } },
  { name: 'feed/community', path: '/feed', steps: [pressControl('Community', 'radio')] },
  { name: 'feed/menu', path: '/feed', steps: [pressControl(/^Options for the visit/)] },

  ...defineRequestScenes('activity', { path: '/activity' }),
  { name: 'activity/empty', path: '/activity', account: 'new' },
  { name: 'activity/requests', path: '/activity', steps: [pressControl(/^Requests/, 'radio')] },

  ...defineRequestScenes('profile', { path: '/profile' }),
  { name: 'profile/empty', path: '/profile', account: 'new' },
  { name: 'profile/moderator', path: '/profile', account: 'moderator' },

  ...defineRequestScenes('member', { path: '/members/{member}' }),
  { name: 'member/empty', path: '/members/{longTextMember}' },
  { name: 'member/not-found', path: '/members/{unknown}' },
  { name: 'member/block-dialog', path: '/members/{member}', steps: [pressControl('Block')] },

  ...defineRequestScenes('followers', { path: '/members/{me}/followers' }),
  { name: 'followers/empty', path: '/profile', account: 'new', steps: [pressControl(/followers/)] },
  ...defineRequestScenes('following', { path: '/members/{me}/following' }),
  { name: 'following/empty', path: '/profile', account: 'new', steps: [pressControl(/following/)] },

  ...defineRequestScenes('find-people', { path: '/members/search' }),
  {
    name: 'find-people/empty',
    path: '/members/search',
    steps: [fillField('Search by name or handle', 'zzz'), waitForText('Nobody by that name')],
  },

  { name: 'report/cafe', path: '/report?targetType=cafe&targetId={cafe}' },
  {
    name: 'report/invalid',
    path: '/report?targetType=visit&targetId={visit}',
    steps: [pressControl('Send report')],
  },

  ...defineRequestScenes('reports', { path: '/reports', account: 'moderator' }),
  {
    name: 'reports/empty',
    path: '/reports',
    account: 'moderator',
    beforeLoad: clearList('/reports'),
  },
  { name: 'reports/end', path: '/reports', account: 'moderator', steps: [scrollToEnd] },
  {
    name: 'reports/hide-dialog',
    path: '/reports',
    account: 'moderator',
    steps: [pressControl('Hide')],
  },
];
