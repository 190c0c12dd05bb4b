import { screen } from '@testing-library/react-native';

import { buildVisit } from '@/testing/builders';
import { NO_RESPONSE } from '@/testing/fakeHttp';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { HELSINKI_CAFE, LISBON_CAFE } from '@/testing/stampBuilders';
import { pressButton, pressControl } from '@/testing/userActions';

const ownData = {
  cafes: [HELSINKI_CAFE, LISBON_CAFE],
  visits: [
    buildVisit({ id: 'visit-1', visitedOn: '2024-11-02', drink: 'Cortado' }),
    buildVisit({ id: 'visit-2', visitedOn: '2025-03-14', cafeId: LISBON_CAFE.id }),
  ],
};

describe('Passport', () => {
  it('shows the counts offline', async () => {
    await renderRoute('/passport', { ownData, isOnline: false });

    expect(screen.getByLabelText('2 countries')).toBeVisible();
  });

  it('opens the visit of a stamp', async () => {
    await renderRoute('/passport', { ownData });

    await pressButton('Stamp: Casa Alba, 14 March 2025');

    expect(screen).toHavePathname('/visits/visit-2');
  });

  it('leads from an unstamped passport to Explore', async () => {
    await renderRoute('/passport');

    await pressButton('Log your first visit');

    expect(screen).toHavePathname('/explore');
  });

  it('shows a skeleton during the first sync', async () => {
    await renderRoute('/passport', {
      isSynced: false,
      responses: { 'GET /me/changes': NO_RESPONSE },
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('offers Retry when the first sync fails', async () => {
    await renderRoute('/passport', { isSynced: false, isOnline: false });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

describe('new stamp', () => {
  it('plays a haptic when the stamp lands', async () => {
    const { device } = await renderRoute('/visits/visit-2/stamp', { ownData });

    await advanceTime(600);

    expect(device.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('names the milestone', async () => {
    await renderRoute('/visits/visit-2/stamp', { ownData });

    expect(screen.getByText('Your first café in Portugal.')).toBeOnTheScreen();
  });

  it.each([
    [600, '1 stamp'],
    [1200, '2 stamps'],
  ])('after %i ms counts %s', async (elapsedMs, expected) => {
    await renderRoute('/visits/visit-2/stamp', { ownData });

    await advanceTime(elapsedMs);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('opens the café page on Done', async () => {
    await renderRoute('/visits/visit-2/stamp', { ownData });

    await pressButton('Done');

    expect(screen).toHavePathname('/cafes/cafe-lisbon');
  });

  it('opens the café page by itself', async () => {
    await renderRoute('/visits/visit-2/stamp', { ownData });

    await advanceTime(5000);

    expect(screen).toHavePathname('/cafes/cafe-lisbon');
  });
});

describe('Growth', () => {
  it('shows the favourite drinks offline', async () => {
    await renderRoute('/growth', { ownData, isOnline: false });

    expect(screen.getByText('Cortado')).toBeVisible();
  });

  it('counts only the chosen year', async () => {
    await renderRoute('/growth', { ownData });

    await pressControl('radio', '2024');

    expect(screen.getByLabelText('1 stamp')).toBeVisible();
  });

  it('opens a most visited café', async () => {
    await renderRoute('/growth', { ownData });

    await pressButton(/Casa Alba/);

    expect(screen).toHavePathname('/cafes/cafe-lisbon');
  });
});

describe('sharing', () => {
  it.each([
    ['/share', 'cupstamp-passport'],
    ['/share?visitId=visit-2', 'cupstamp-stamp'],
  ])('shares the image of %s as %s', async (path, expected) => {
    const { device } = await renderRoute(path, { ownData });

    await pressButton('Share picture');

    expect(device.shareView.mock.calls.map(([, baseName]) => baseName)).toEqual([expected]);
  });

  it('shows a toast when sharing fails', async () => {
    const { device } = await renderRoute('/share', { ownData });
    device.shareView.mockRejectedValue(new Error('Capture failed'));

    await pressButton('Share picture');

    expect(screen.getByText('The picture couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});
