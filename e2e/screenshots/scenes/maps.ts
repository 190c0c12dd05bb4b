import { defineRequestScenes, type Scene } from '../scene';
import { fillField, goOffline, pressControl, waitForText } from '../steps';

const TAMPERE = { lat: 61.4978, lng: 23.761 };

const showList = pressControl('Show list');
const searchPlaces = (text: string) => fillField('Search a city or café', text);

export const MAP_SCENES: Scene[] = [
  ...defineRequestScenes('map', { path: '/' }),
  { name: 'map/empty', path: '/', account: 'new' },
  { name: 'map/pin-card', path: '/', steps: [pressControl(/^Café Aalto/)] },
  {
    name: 'map/filtered-out',
    path: '/',
    steps: [/^Visited/, /^Want to try/, /^Go back/].map((name) => pressControl(name, 'checkbox')),
  },
  {
    name: 'map/location-dialog',
    path: '/',
    device: { locationPermission: 'undetermined' },
    steps: [pressControl('My position')],
  },
  {
    name: 'map/location-denied',
    path: '/',
    device: { locationPermission: 'blocked' },
    steps: [pressControl('My position')],
  },
  { name: 'map/list', path: '/', steps: [showList] },
  {
    name: 'map/list-no-match',
    path: '/',
    steps: [showList, fillField('Search my cafés and notes', 'zzz')],
  },

  ...defineRequestScenes('explore', { path: '/explore' }),
  { name: 'explore/empty', path: '/explore', device: { position: TAMPERE } },
  { name: 'explore/location-denied', path: '/explore', device: { locationPermission: 'blocked' } },
  {
    name: 'explore/no-recommendations',
    path: '/explore',
    account: 'new',
    steps: [pressControl('People I follow', 'checkbox')],
  },
  { name: 'explore/map', path: '/explore', steps: [pressControl('Show map')] },
  { name: 'explore/search', path: '/explore', steps: [searchPlaces('ber'), waitForText('Berlin')] },
  {
    name: 'explore/search-no-match',
    path: '/explore',
    steps: [searchPlaces('zzzz'), waitForText('Nothing by that name')],
  },
  {
    name: 'explore/search-offline',
    path: '/explore',
    steps: [goOffline, searchPlaces('caf'), waitForText('Retry')],
  },
];
