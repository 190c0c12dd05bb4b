import { createUniqueHandle } from '../../support/members';
import { defineRequestScenes, type Scene } from '../scene';
import { expireSession, fillField, goOffline, pressControl, type Step } from '../steps';

const SIGN_IN = { path: '/sign-in', account: 'signedOut' } as const;
const ONBOARDING = { path: '/onboarding', account: 'notOnboarded' } as const;

const enterEmail: Step = (page) => fillField('E-mail', `${createUniqueHandle()}@example.com`)(page);
const sendCode = pressControl('Send me a code');

export const ACCOUNT_SCENES: Scene[] = [
  { name: 'sign-in/empty', ...SIGN_IN },
  { name: 'sign-in/invalid', ...SIGN_IN, steps: [fillField('E-mail', 'mara@'), sendCode] },
  { name: 'sign-in/offline', ...SIGN_IN, steps: [goOffline, enterEmail, sendCode] },
  { name: 'sign-in/expired', path: '/', beforeLoad: expireSession },
  { name: 'verify/empty', ...SIGN_IN, steps: [enterEmail, sendCode] },
  {
    name: 'verify/invalid',
    ...SIGN_IN,
    steps: [enterEmail, sendCode, fillField('6-digit code', '000000')],
  },
  {
    name: 'verify/offline',
    ...SIGN_IN,
    steps: [enterEmail, sendCode, goOffline, fillField('6-digit code', '482913')],
  },

  { name: 'onboarding/empty', ...ONBOARDING, device: { locationPermission: 'undetermined' } },
  { name: 'onboarding/location-denied', ...ONBOARDING, device: { locationPermission: 'blocked' } },
  { name: 'onboarding/invalid', ...ONBOARDING, steps: [pressControl('Start my passport')] },

  { name: 'settings/content', path: '/settings' },
  { name: 'settings/sign-out-dialog', path: '/settings', steps: [pressControl(/^Sign out/)] },
  {
    name: 'settings/offline',
    path: '/settings',
    steps: [goOffline, pressControl(/^Approve new followers/, 'switch')],
  },
  { name: 'edit-profile/content', path: '/settings/edit-profile' },
  {
    name: 'edit-profile/invalid',
    path: '/settings/edit-profile',
    steps: [fillField('Handle', 'tomo'), pressControl('Save')],
  },
  {
    name: 'edit-profile/offline',
    path: '/settings/edit-profile',
    steps: [goOffline, fillField('Name', 'Mara'), pressControl('Save')],
  },
  ...defineRequestScenes('blocked', { path: '/settings/blocked' }),
  { name: 'blocked/empty', path: '/settings/blocked', account: 'new' },
  { name: 'about/content', path: '/settings/about' },
  { name: 'delete-account/content', path: '/settings/delete-account' },
  {
    name: 'delete-account/offline',
    path: '/settings/delete-account',
    steps: [goOffline, fillField('Your handle', 'mara'), pressControl('Delete my account')],
  },
  { name: 'not-found/content', path: '/no-such-screen' },
];
