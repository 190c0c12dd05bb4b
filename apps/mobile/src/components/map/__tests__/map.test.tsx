import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { buildCafe, buildSavedCafe, buildVisit } from '@/testing/builders';
import { buildError, NO_RESPONSE } from '@/testing/fakeHttp';
import { renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

const BERLIN = { lat: 52.52, lng: 13.4 };

const ownData = {
  cafes: [
    buildCafe(),
    buildCafe({ id: 'cafe-2', name: 'Kahvila Satama', lat: 60.175, lng: 24.95 }),
    buildCafe({ id: 'cafe-3', name: 'Kiezbohne', city: 'Berlin', cityId: 2950159, ...BERLIN }),
  ],
  savedCafes: [
    buildSavedCafe({ state: 'go_back', note: 'Ask for the back room' }),
    buildSavedCafe({ cafeId: 'cafe-2', state: 'want_to_try' }),
    buildSavedCafe({ cafeId: 'cafe-3', state: 'want_to_try', updatedAt: '2025-04-01T10:00:00Z' }),
  ],
  visits: [buildVisit({ cupScore: 5, roomScore: 2 })],
};

describe('without saved cafés', () => {
  it('shows the empty state', async () => {
    await renderRoute('/');

    expect(screen.getByText('Your map is empty. Find a café in Explore.')).toBeVisible();
  });

  it.each([
    ['Explore cafés', '/explore'],
    ['Import saved places', '/import'],
  ])('leads from %s to %s', async (buttonName, expectedPath) => {
    await renderRoute('/');

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  it('shows a loading state during the first sync', async () => {
    await renderRoute('/', { isSynced: false, responses: { 'GET /me/changes': NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('offers a retry when the first sync fails', async () => {
    await renderRoute('/', { isSynced: false, responses: { 'GET /me/changes': buildError(500) } });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

describe('pins', () => {
  it('shows the pins of the user’s city while offline', async () => {
    await renderRoute('/', { ownData, isOnline: false });

    expect(screen.getByRole('button', { name: 'Café Aurora, go back' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Kahvila Satama, want to try' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Kiezbohne/ })).toBeNull();
  });

  it('hides the pins of a state whose chip is off', async () => {
    await renderRoute('/', { ownData });

    await pressControl('checkbox', 'Want to try, 2 cafés');

    expect(screen.queryByRole('button', { name: /Kahvila Satama/ })).toBeNull();
    expect(screen.getByRole('button', { name: /Café Aurora/ })).toBeVisible();
  });

  it('offers to show all cafés when the filters hide every one', async () => {
    await renderRoute('/', { ownData });
    await pressControl('checkbox', /Want to try/);
    await pressControl('checkbox', /Go back/);

    await pressButton(/Your filters hide every café/);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('zooms into a cluster', async () => {
    await renderRoute('/', { ownData });
    await pressButton('Show all cities');

    await pressButton('2 cafés');

    expect(screen.getByRole('button', { name: 'Café Aurora, go back' })).toBeVisible();
  });
});

describe('pin card', () => {
  beforeEach(async () => {
    await renderRoute('/', { ownData });
    AppState.addEventListener.mockClear();
    await pressButton('Café Aurora, go back');
  });

  it('shows the city, the last ratings and the private note', () => {
    expect(screen.getByText('Helsinki · last visit 14 Mar 2025')).toBeVisible();
    expect(screen.getByLabelText('Cup 5 out of 5')).toBeVisible();
    expect(screen.getByLabelText('Room 2 out of 5')).toBeVisible();
    expect(screen.getByText('Ask for the back room')).toBeVisible();
  });

  it.each([
    ['View café', '/cafes/cafe-1'],
    ['Log visit', '/cafes/cafe-1/log-visit'],
  ])('leads from %s to %s', async (buttonName, expectedPath) => {
    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  it('announces the café to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Café Aurora');
  });

  it('updates the relative date when the app returns on another day', async () => {
    jest.setSystemTime(new Date(2025, 2, 15));

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });

    expect(screen.getByText('Helsinki · last visit yesterday')).toBeVisible();
  });

  it('closes on a press outside the pins', () => {
    fireEvent.press(screen.getByTestId('map'), BERLIN);

    expect(screen.queryByRole('button', { name: 'View café' })).toBeNull();
  });
});

describe('my position', () => {
  it('moves the map to the user once the permission is granted', async () => {
    await renderRoute('/', { ownData, locationPermission: 'undetermined' });
    expect(screen.getByRole('button', { name: /Kiezbohne/ })).toBeVisible();

    await pressButton('My position');

    expect(screen.getByRole('button', { name: /Café Aurora/ })).toBeVisible();
  });

  it('shows no system prompt when the permission is already granted', async () => {
    const { device } = await renderRoute('/', { ownData });

    await pressButton('My position');

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('moves to the known position without waiting for a new fix', async () => {
    const { device } = await renderRoute('/', { ownData });
    await pressButton('Show all cities');
    device.location.getCurrentPosition.mockReturnValue(new Promise(() => undefined));

    await pressButton('My position');

    expect(screen.getByRole('button', { name: 'Café Aurora, go back' })).toBeVisible();
  });

  it('shows no system prompt when the user declines the explanation', async () => {
    const { device } = await renderRoute('/', { ownData, locationPermission: 'undetermined' });
    device.confirm.mockResolvedValue(false);

    await pressButton('My position');

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('opens the app’s settings when the permission is blocked', async () => {
    const { device } = await renderRoute('/', { ownData, locationPermission: 'blocked' });

    await pressButton('My position');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the location settings when location is switched off', async () => {
    const { device } = await renderRoute('/', { ownData });
    device.location.isEnabled.mockResolvedValue(false);

    await pressButton('My position');

    expect(device.location.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows a toast when the phone finds no position', async () => {
    const { device } = await renderRoute('/', { ownData });
    device.location.getCurrentPosition.mockRejectedValue(new Error('No fix.'));

    await pressButton('My position');

    expect(screen.getByText(/couldn’t find its position/)).toBeVisible();
  });
});

describe('list', () => {
  it('finds a café by its private note', async () => {
    await renderRoute('/', { ownData });
    await pressButton('Show list');

    await typeText('Search my cafés and notes', 'back room');

    expect(screen.getByRole('link')).toHaveTextContent(/Café Aurora/);
  });

  it('replaces the map in a build without one', async () => {
    await renderRoute('/', { ownData, MapView: null });

    expect(screen.getAllByRole('link')).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
  });
});
