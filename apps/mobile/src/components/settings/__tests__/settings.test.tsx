import { screen } from '@testing-library/react-native';

import { buildProfile } from '@/testing/builders';
import { buildPage, NO_CONTENT, NO_RESPONSE } from '@/testing/fakeHttp';
import { renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

const BLOCK_RESPONSES = {
  'GET /blocks': buildPage([buildProfile()]),
  'DELETE /blocks/{id}': NO_RESPONSE,
};

describe('approving new followers', () => {
  it('saves the setting', async () => {
    const { http } = await renderRoute('/settings');

    await pressControl('switch', /Approve new followers/);

    expect(http.getRequests('PATCH /me')).toMatchObject([{ body: { approvesFollowers: true } }]);
  });

  it('stays off and says so when offline', async () => {
    await renderRoute('/settings', { isOnline: false });

    await pressControl('switch', /Approve new followers/);

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/^Not changed/)).toBeVisible();
  });
});

it('unblocks a member before the server answers', async () => {
  await renderRoute('/settings/blocked', { responses: BLOCK_RESPONSES });

  await pressButton('Unblock Jonas Weber');

  expect(screen.getByText('Nobody is blocked')).toBeVisible();
});

it('opens the server’s privacy page', async () => {
  const { device } = await renderRoute('/settings/about');

  await pressButton(/Privacy policy/);

  expect(device.openUrl).toHaveBeenCalledWith(`${device.apiUrl}/privacy`);
});

describe('editing the profile', () => {
  it('shows the normalized handle on the profile after saving', async () => {
    await renderRoute('/profile');
    await pressButton('Edit profile');
    await typeText('Handle', '@Mara_L ');

    await pressButton('Save');

    expect(screen.getByText('@mara_l')).toBeVisible();
  });

  it.each([
    [true, '/'],
    [false, '/settings/edit-profile'],
  ])('with discard confirmation %s ends at %s', async (isConfirmed, expectedPath) => {
    const { device } = await renderRoute('/settings/edit-profile');
    device.confirm.mockResolvedValue(isConfirmed);
    await typeText('Name', 'Mara L');

    await pressButton('Close');

    expect(screen).toHavePathname(expectedPath);
  });

  it('says that saving needs a connection', async () => {
    await renderRoute('/settings/edit-profile', { isOnline: false });
    await typeText('Name', 'Mara L');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});

describe('signing out', () => {
  it('returns to sign-in', async () => {
    await renderRoute('/settings');

    await pressButton(/Sign out/);

    expect(screen).toHavePathname('/sign-in');
  });

  it('warns about unsynced changes', async () => {
    const { device, restartApp } = await renderRoute('/settings/blocked', {
      responses: BLOCK_RESPONSES,
    });
    await pressButton('Unblock Jonas Weber');
    await restartApp('/settings');

    await pressButton(/Sign out/);

    expect(device.confirm).toHaveBeenCalledWith(
      expect.objectContaining({
        message: 'You’ll lose 1 change that this phone hasn’t synced yet.',
      }),
    );
  });
});

describe('deleting the account', () => {
  it('is disabled for a wrong handle', async () => {
    await renderRoute('/settings/delete-account');

    await typeText('Your handle', 'mar');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('sends the handle and signs out', async () => {
    const { http } = await renderRoute('/settings/delete-account', {
      responses: { 'DELETE /me': NO_CONTENT },
    });
    await typeText('Your handle', '@Mara ');

    await pressButton('Delete my account');

    expect(http.getRequests('DELETE /me')).toMatchObject([{ query: { handle: 'mara' } }]);
    expect(screen).toHavePathname('/sign-in');
  });

  it('says that it needs a connection', async () => {
    await renderRoute('/settings/delete-account', { isOnline: false });
    await typeText('Your handle', 'mara');

    await pressButton('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
