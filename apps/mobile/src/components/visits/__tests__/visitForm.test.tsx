import { fireEvent, screen, within } from '@testing-library/react-native';

import { getToday } from '@/lib/calendarDate';
import { buildPhoto, buildSavedCafe, buildVisit } from '@/testing/builders';
import { buildError, NO_RESPONSE } from '@/testing/fakeHttp';
import { advanceTime, renderRoute, type RenderRouteOptions } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

const CAMERA_BUTTON = 'Add a photo with the camera';
const LIBRARY_BUTTON = 'Add photos from the library';
const DAY_MS = 24 * 60 * 60 * 1000;

function renderLogVisit(options: RenderRouteOptions = {}) {
  const ownData = { savedCafes: [buildSavedCafe()] };
  return renderRoute('/cafes/cafe-1/log-visit', { ownData, ...options });
}

function getRating(name: string) {
  return screen.getByRole('adjustable', { name });
}

async function answerRequiredQuestions() {
  fireEvent.press(within(getRating('The cup')).getByLabelText('4 stars'));
  fireEvent.press(within(getRating('The room')).getByLabelText('3 stars'));
  await pressControl('radio', 'Yes');
}

async function selectDate(date: string) {
  await pressButton(/^Date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await advanceTime();
}

describe('logging a visit', () => {
  it('sends what the member entered', async () => {
    const { http } = await renderLogVisit();
    await answerRequiredQuestions();
    await selectDate('2025-01-06');
    await pressControl('checkbox', 'Cortado');
    await typeText('Note', 'Quiet upstairs.');
    await pressControl('radio', 'Followers');

    await pressButton('Save visit');

    expect(http.getRequests('POST /visits')[0]?.body).toMatchObject({
      cafeId: 'cafe-1',
      visitedOn: '2025-01-06',
      drink: 'Cortado',
      cupScore: 4,
      roomScore: 3,
      wouldGoBack: true,
      note: 'Quiet upstairs.',
      visibility: 'followers',
    });
  });

  it('shows the stamp without a connection', async () => {
    await renderLogVisit({ isOnline: false });
    await answerRequiredQuestions();

    await pressButton('Save visit');

    expect(screen.getByText('Stamp no. 1')).toBeOnTheScreen();
  });

  it('names the unanswered questions instead of saving', async () => {
    await renderLogVisit();

    await pressButton('Save visit');

    expect(screen.getAllByText(/^(Rate the cup|Rate the room|Choose Yes or No)$/)).toHaveLength(3);
  });

  it('rejects a second visit on one day', async () => {
    const visits = [buildVisit({ visitedOn: getToday() })];
    const { http } = await renderLogVisit({ ownData: { visits } });
    await answerRequiredQuestions();

    await pressButton('Save visit');

    expect(screen.getByRole('alert', { name: 'You already logged this café today' })).toBeVisible();
    expect(http.getRequests('POST /visits')).toEqual([]);
  });

  it('keeps the form when the phone cannot store the visit', async () => {
    const { device } = await renderLogVisit();
    jest.spyOn(device.storage, 'setItem').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await answerRequiredQuestions();

    await pressButton('Save visit');

    expect(screen.getByRole('alert', { name: /couldn’t store this visit/ })).toBeVisible();
  });

  it('suggests the member’s own drinks first, once', async () => {
    await renderLogVisit({ ownData: { visits: [buildVisit({ drink: 'matcha' })] } });

    expect(screen.getAllByRole('checkbox')[0]).toBe(
      screen.getByRole('checkbox', { name: 'Matcha' }),
    );
  });

  it('starts with the visibility of the last visit', async () => {
    await renderLogVisit({ ownData: { visits: [buildVisit({ visibility: 'private' })] } });

    expect(screen.getByText('Only you can see this visit.')).toBeVisible();
  });

  it('lets a screen reader adjust the stars, with a haptic', async () => {
    const { device } = await renderLogVisit();

    fireEvent(getRating('The cup'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getRating('The cup')).toHaveAccessibilityValue({ text: '1 star, Poor' });
    expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
  });
});

describe('photos', () => {
  it('uploads a photo from the camera after the visit', async () => {
    const { http } = await renderLogVisit();
    await answerRequiredQuestions();
    await pressButton(CAMERA_BUTTON);

    await pressButton('Save visit');

    expect(http.getRequests('POST /visits/{id}/photos')).toHaveLength(1);
  });

  it('keeps the first four of a larger selection', async () => {
    const { device } = await renderLogVisit();
    jest.mocked(device.camera.pickPhotos).mockResolvedValue(Array(5).fill('file:///photo.jpg'));

    await pressButton(LIBRARY_BUTTON);

    expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(4);
    expect(screen.getByRole('alert', { name: 'A visit can have up to 4 photos.' })).toBeVisible();
  });

  it('says when a photo cannot be read', async () => {
    const { device } = await renderLogVisit();
    jest.mocked(device.photoFiles.save).mockRejectedValue(new Error('Decoding failed'));

    await pressButton(LIBRARY_BUTTON);

    expect(screen.getByRole('alert', { name: /That photo couldn’t be added/ })).toBeVisible();
  });

  it('deletes the file of a photo that is removed again', async () => {
    const { device } = await renderLogVisit();
    await pressButton(CAMERA_BUTTON);

    await pressButton('Remove photo 1');

    expect(device.photoFiles.listFileNames()).toEqual([]);
  });

  it('leads to the settings when the camera is denied', async () => {
    const { device } = await renderLogVisit({ cameraPermission: 'blocked' });

    await pressButton('Allow camera in settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the draft', () => {
  it('reopens after the app was killed', async () => {
    const { restartApp } = await renderLogVisit();
    await typeText('Note', 'Apricot and cocoa');

    await restartApp('/');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Apricot and cocoa');
  });

  it('keeps the date on which it was started', async () => {
    const { restartApp } = await renderLogVisit();
    await answerRequiredQuestions();
    jest.setSystemTime(Date.now() + DAY_MS);

    await restartApp('/');

    expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeVisible();
  });

  it('receives the photo of a camera during which the app was killed', async () => {
    const { device, restartApp } = await renderLogVisit();
    jest.mocked(device.camera.takePhoto).mockReturnValue(NO_RESPONSE);
    jest.mocked(device.camera.getPendingPhotos).mockResolvedValue(['file:///photo.jpg']);
    await pressButton(CAMERA_BUTTON);

    await restartApp('/');

    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });

  it('stays open when the member keeps editing', async () => {
    await renderLogVisit({ confirm: () => Promise.resolve(false) });
    await typeText('Note', 'Apricot and cocoa');

    await pressButton('Close');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Apricot and cocoa');
  });

  it.each(['Close', 'Save visit'])('leaves nothing behind after %s', async (buttonName) => {
    const { device, restartApp } = await renderLogVisit();
    await answerRequiredQuestions();
    await pressButton(CAMERA_BUTTON);
    await pressButton(buttonName);

    await restartApp('/cafes/cafe-1/log-visit');

    expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
    expect(device.photoFiles.listFileNames()).toEqual([]);
  });
});

describe('editing a visit', () => {
  const ownData = { visits: [buildVisit({ note: 'Busy', photos: [buildPhoto()] })] };

  it('sends only the fields that changed', async () => {
    const { http } = await renderRoute('/visits/visit-1/edit', { ownData });
    await pressControl('radio', 'No');

    await pressButton('Save changes');

    expect(http.getRequests('PATCH /visits/visit-1')[0]?.body).toEqual({ wouldGoBack: false });
  });

  it('deletes a removed photo on saving', async () => {
    const { http } = await renderRoute('/visits/visit-1/edit', { ownData });
    await pressButton('Remove photo 1');

    await pressButton('Save changes');

    expect(http.getRequests('DELETE /visits/visit-1/photos/photo-1')).toHaveLength(1);
  });

  it('sends a rejected visit again with its new date', async () => {
    const responses = { 'POST /visits': buildError(409, 'duplicate_visit') };
    const { http, restartApp } = await renderLogVisit({ responses });
    await answerRequiredQuestions();
    await pressButton('Save visit');
    const { id } = http.getRequests('POST /visits')[0]?.body as { id: string };
    await restartApp(`/visits/${id}/edit`);
    await selectDate('2025-01-06');

    await pressButton('Save changes');

    expect(http.getRequests('POST /visits')[1]?.body).toMatchObject({
      id,
      visitedOn: '2025-01-06',
    });
  });

  it('says when the visit no longer exists', async () => {
    await renderRoute('/visits/visit-1/edit');

    expect(screen.getByText('This visit isn’t here')).toBeVisible();
  });
});
