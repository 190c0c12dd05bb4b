import { LONG_CAFE_NAME, LONG_NOTE, LONG_TEXT_POSITION } from '../longText';
import type { Scene } from '../scene';
import { fillField, pressControl, scrollToEnd } from '../steps';
import { showNewStamp } from './visits';

const CAFE_PATH = '/cafes/{longTextCafe}';
const OWN_VISIT_PATH = '/visits/{longTextOwnVisit}';

const scenes: Scene[] = [
  { name: 'map/long-text', path: '/', steps: [pressControl(`${LONG_CAFE_NAME}, go back`)] },
  { name: 'map/long-text-list', path: '/', steps: [pressControl('Show list')] },
  { name: 'explore/long-text', path: '/explore' },
  { name: 'cafe/long-text', path: CAFE_PATH },
  { name: 'cafe/long-text-notes', path: CAFE_PATH, steps: [scrollToEnd] },
  {
    name: 'private-note/long-text',
    path: CAFE_PATH,
    steps: [pressControl(/private note/i), fillField('Private note', LONG_NOTE.repeat(5))],
  },
  {
    name: 'add-cafe/long-text-duplicate',
    path: '/cafes/new',
    steps: [fillField('Name', LONG_CAFE_NAME), pressControl('Add café')],
  },
  { name: 'log-visit/long-text-duplicate', path: `${CAFE_PATH}/log-visit` },
  { name: 'edit-visit/long-text', path: `${OWN_VISIT_PATH}/edit` },
  { name: 'visit/long-text', path: '/visits/{longTextVisit}' },
  { name: 'visit/long-text-comments', path: `${OWN_VISIT_PATH}?section=comments` },
  {
    name: 'visit/long-text-comment-menu',
    path: `${OWN_VISIT_PATH}?section=comments`,
    steps: [pressControl(/^Options for the comment/)],
  },
  { name: 'stamp/long-text', path: OWN_VISIT_PATH, steps: [showNewStamp] },
  { name: 'share/long-text', path: OWN_VISIT_PATH, steps: [pressControl('Share stamp')] },
  { name: 'passport/long-text', path: '/passport' },
  { name: 'growth/long-text', path: '/growth', steps: [scrollToEnd] },
  { name: 'feed/long-text', path: '/feed' },
  { name: 'activity/long-text', path: '/activity' },
  { name: 'profile/long-text', path: '/profile' },
  { name: 'member/long-text', path: '/members/{longTextMember}' },
  { name: 'followers/long-text', path: '/members/{longTextMember}/followers' },
  { name: 'following/long-text', path: '/profile', steps: [pressControl(/following/)] },
];

export const LONG_TEXT_SCENES = scenes.map((scene): Scene => ({
  ...scene,
  account: 'longText',
  device: { position: LONG_TEXT_POSITION },
}));
