import { defineRequestScenes, type Scene } from '../scene';
import { fillField, goOffline, pressControl, scrollToEnd, type Step } from '../steps';

const expandHours: Step = (page) => page.locator('[aria-expanded="false"]').click();
const openNote = pressControl(/private note/i);

export const CAFE_SCENES: Scene[] = [
  ...defineRequestScenes('cafe', { path: '/cafes/{cafe}' }),
  { name: 'cafe/empty', path: '/cafes/{unvisitedCafe}', account: 'new' },
  { name: 'cafe/not-found', path: '/cafes/{unknown}' },
  { name: 'cafe/hours', path: '/cafes/{cafe}', steps: [expandHours] },
  { name: 'cafe/notes', path: '/cafes/{cafe}', steps: [scrollToEnd] },
  {
    name: 'cafe/menu',
    path: '/cafes/{cafe}',
    account: 'moderator',
    steps: [pressControl('More on this café')],
  },
  { name: 'cafe/photo-viewer', path: '/cafes/{cafe}', steps: [pressControl(/^Photo by/)] },
  {
    name: 'cafe/photo-viewer-offline',
    path: '/cafes/{cafe}',
    steps: [goOffline, pressControl(/^Photo by/)],
  },

  { name: 'private-note/content', path: '/cafes/{cafe}', steps: [openNote] },
  {
    name: 'private-note/discard-dialog',
    path: '/cafes/{cafe}',
    steps: [openNote, fillField('Private note', 'Sit upstairs'), pressControl('Close')],
  },

  { name: 'add-cafe/empty', path: '/cafes/new' },
  {
    name: 'add-cafe/location-denied',
    path: '/cafes/new',
    device: { locationPermission: 'blocked' },
    steps: [pressControl('Add café')],
  },

  ...defineRequestScenes('correct-cafe', { path: '/cafes/{cafe}/correct', account: 'moderator' }),
];
