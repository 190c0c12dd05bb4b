import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';

import { buildVisit } from '@/testing/builders';
import { NO_RESPONSE } from '@/testing/fakeHttp';
import { createFakeOwnDataApi } from '@/testing/fakeOwnDataApi';
import { advanceTime, renderRoute, resolveAfter } from '@/testing/renderRoute';
import { pressButton, typeText } from '@/testing/userActions';

import { answerRequiredQuestions, renderLogVisit } from './visitFormSteps';

const CAMERA_BUTTON = 'Add a photo with the camera';
const LIBRARY_BUTTON = 'Add photos from the library';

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

  it('keeps the rest of a selection after a photo that cannot be read', async () => {
    const { device } = await renderLogVisit();
    jest.mocked(device.camera.pickPhotos).mockResolvedValue(Array(3).fill('file:///photo.jpg'));
    jest.mocked(device.photoFiles.save).mockRejectedValueOnce(new Error('Decoding failed'));

    await pressButton(LIBRARY_BUTTON);

    expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(2);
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
    jest.setSystemTime(Date.now() + millisecondsInDay);

    await restartApp('/');

    expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeVisible();
  });

  it('keeps its visibility when another device logs a public visit', async () => {
    const ownData = { visits: [buildVisit({ visibility: 'private' })] };
    const { http, emitLiveEvent, restartApp } = await renderLogVisit({ ownData });
    await typeText('Note', 'Apricot and cocoa');
    const publicVisit = buildVisit({ id: 'visit-2', createdAt: '2025-04-01T10:00:00Z' });
    http.respond(createFakeOwnDataApi({ visits: [...ownData.visits, publicVisit] }).responses);
    await emitLiveEvent('changes');

    await restartApp('/');

    expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
  });

  it('receives the photo of a camera during which the app was killed', async () => {
    const { device, restartApp } = await renderLogVisit();
    jest.mocked(device.camera.takePhoto).mockReturnValue(NO_RESPONSE);
    jest.mocked(device.camera.getPendingPhotos).mockResolvedValue(['file:///photo.jpg']);
    await pressButton(CAMERA_BUTTON);

    await restartApp('/');

    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });

  it('is dropped when another device deletes its visit', async () => {
    const ownData = { visits: [buildVisit()] };
    const app = await renderRoute('/visits/visit-1/edit', { ownData });
    await typeText('Note', 'Apricot and cocoa');
    const noChanges = createFakeOwnDataApi().getChanges();
    app.http.respond({
      'GET /me/changes': { ...noChanges, revision: 2, deletedVisitIds: ['visit-1'] },
    });
    await app.emitLiveEvent('changes');

    await app.restartApp('/');

    expect(screen).toHavePathname('/');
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

describe('discarding the draft', () => {
  async function discardWhileResizing() {
    const app = await renderLogVisit();
    const { photoFiles } = app.device;
    const savePhoto = photoFiles.save;
    photoFiles.save = (uri, fileName) =>
      resolveAfter(1000, null).then(() => savePhoto(uri, fileName));
    await pressButton(CAMERA_BUTTON);
    await pressButton('Close');
    await advanceTime(1000);
    return app;
  }

  it('deletes the file of a photo that was still being resized', async () => {
    const { device } = await discardWhileResizing();

    expect(device.photoFiles.listFileNames()).toEqual([]);
  });

  it('leaves no form to reopen when a photo was still being resized', async () => {
    const { restartApp } = await discardWhileResizing();

    await restartApp('/');

    expect(screen).toHavePathname('/');
  });

  it('keeps the file of a photo that a second form has queued', async () => {
    const { device } = await renderLogVisit({ isOnline: false });
    await answerRequiredQuestions();
    await pressButton(CAMERA_BUTTON);
    act(() => router.push('/cafes/cafe-1/log-visit'));
    await pressButton('Save visit');
    act(() => router.back());

    await pressButton('Close');

    expect(device.photoFiles.listFileNames()).toHaveLength(1);
  });

  it('closes the form when the phone’s storage is full', async () => {
    const { device } = await renderLogVisit();
    await typeText('Note', 'Apricot and cocoa');
    jest.spyOn(device.storage, 'setItem').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });
});
