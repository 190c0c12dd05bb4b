import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildMe } from '@/testing/builders';
import { buildError, NO_RESPONSE } from '@/testing/fakeHttp';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { pressButton, typeText } from '@/testing/userActions';

const VERIFY_PATH = '/verify?email=mara@example.com';
const NEW_MEMBER = buildMe({ displayName: null, handle: null });

describe('route guards', () => {
  it.each([
    ['a visitor', { isSignedIn: false }, '/sign-in'],
    ['a member without a handle', { me: NEW_MEMBER }, '/onboarding'],
  ])('redirects %s away from the app', async (_viewer, options, expectedPath) => {
    await renderRoute('/settings', options);

    expect(screen).toHavePathname(expectedPath);
  });

  it('goes back from a deep link to the map', async () => {
    await renderRoute('/settings/about');

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('leads from an unknown link to the map', async () => {
    await renderRoute('/no/such/screen');

    await pressButton('Back to Cupstamp');

    expect(screen).toHavePathname('/');
  });
});

describe('tab bar', () => {
  it('has the role that the platform’s screen reader supports', async () => {
    await renderRoute('/');

    const roleProps = Platform.select({
      ios: { accessibilityRole: 'tabbar' },
      android: { role: 'tablist' },
    });
    expect(within(screen.UNSAFE_getByProps(roleProps)).getAllByRole('tab')).toHaveLength(5);
  });
});

describe('requesting a code', () => {
  async function requestCode(options = {}) {
    const app = await renderRoute('/sign-in', { isSignedIn: false, ...options });
    await typeText('E-mail', ' mara@example.com ');
    await pressButton('Send me a code');
    return app;
  }

  it('opens the code screen for the trimmed address', async () => {
    await requestCode();

    expect(screen).toHavePathnameWithParams('/verify?email=mara%40example.com');
  });

  it('opens the code screen when a code was sent moments ago', async () => {
    await requestCode({
      responses: { 'POST /auth/email/request': buildError(429, 'code_already_sent') },
    });

    expect(screen).toHavePathname('/verify');
  });

  it('shows and announces a validation error', async () => {
    const message = 'Enter a valid e-mail address.';

    await requestCode({
      responses: { 'POST /auth/email/request': buildError(400, 'invalid', message) },
    });

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  });

  it('retries when the server was unreachable', async () => {
    const { setOnline } = await requestCode({ isOnline: false });
    await setOnline(true);

    await pressButton('Retry');

    expect(screen).toHavePathname('/verify');
  });
});

describe('entering the code', () => {
  const wrongCodeResponses = {
    'POST /auth/email/verify': buildError(400, 'wrong_code', 'That code isn’t right.'),
  };

  it('submits a pasted code without its spaces', async () => {
    const { http } = await renderRoute(VERIFY_PATH, { isSignedIn: false });

    await typeText('6-digit code', '123 456');

    expect(http.getRequests('POST /auth/email/verify')).toMatchObject([
      { body: { email: 'mara@example.com', code: '123456' } },
    ]);
  });

  it.each([
    ['a returning member', buildMe(), '/'],
    ['a new member', NEW_MEMBER, '/onboarding'],
  ])('signs in %s', async (_member, me, expectedPath) => {
    await renderRoute(VERIFY_PATH, { isSignedIn: false, me });

    await typeText('6-digit code', '123456');

    expect(screen).toHavePathname(expectedPath);
  });

  it('shows a wrong code inline', async () => {
    await renderRoute(VERIFY_PATH, { isSignedIn: false, responses: wrongCodeResponses });

    await typeText('6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right.');
  });

  it('clears a wrong code', async () => {
    await renderRoute(VERIFY_PATH, { isSignedIn: false, responses: wrongCodeResponses });

    await typeText('6-digit code', '000000');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('spends no attempt on a seventh digit', async () => {
    const { http } = await renderRoute(VERIFY_PATH, {
      isSignedIn: false,
      responses: { 'POST /auth/email/verify': NO_RESPONSE },
    });
    await typeText('6-digit code', '000000');

    await typeText('6-digit code', '0000001');

    expect(http.getRequests('POST /auth/email/verify')).toHaveLength(1);
  });

  it('counts down to the next code', async () => {
    await renderRoute(VERIFY_PATH, { isSignedIn: false });

    await advanceTime(59_000);

    expect(screen.getByText('You can ask for a new code in 1 s')).toBeVisible();
  });

  it('sends a new code after 60 seconds', async () => {
    const { http } = await renderRoute(VERIFY_PATH, { isSignedIn: false });
    await advanceTime(60_000);

    await pressButton('Send a new code');

    expect(http.getRequests('POST /auth/email/request')).toMatchObject([
      { body: { email: 'mara@example.com' } },
    ]);
  });
});

describe('onboarding', () => {
  it('suggests a handle from the name', async () => {
    await renderRoute('/onboarding', { me: NEW_MEMBER });

    await typeText('Name', 'Inês Costa');

    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('ines_costa');
  });

  it('opens the map without location permission', async () => {
    await renderRoute('/onboarding', { me: NEW_MEMBER, locationPermission: 'denied' });
    await typeText('Name', 'Mara');

    await pressButton('Start my passport');

    expect(screen).toHavePathname('/');
  });

  it('shows the rule that a handle breaks', async () => {
    await renderRoute('/onboarding', { me: NEW_MEMBER });
    await typeText('Name', 'Mara');
    await typeText('Handle', 'ma');

    await pressButton('Start my passport');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 3 to 20 characters.');
  });

  it('shows that a handle is taken', async () => {
    const conflict = buildError(409, 'handle_taken', 'Conflict.', {
      handle: ['That handle is taken.'],
    });
    await renderRoute('/onboarding', { me: NEW_MEMBER, responses: { 'PATCH /me': conflict } });
    await typeText('Name', 'Mara');

    await pressButton('Start my passport');

    expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken.');
  });

  it('deletes cached files on signing out', async () => {
    const { device } = await renderRoute('/onboarding', { me: NEW_MEMBER });

    await pressButton('Use another e-mail address');

    expect(device.deleteCachedFiles).toHaveBeenCalled();
  });

  it('requests location permission when the member asks', async () => {
    await renderRoute('/onboarding', { me: NEW_MEMBER, locationPermission: 'undetermined' });

    await pressButton('Allow location');

    expect(screen.getByText('Location is on')).toBeVisible();
  });
});
