import { fireEvent, screen } from '@testing-library/react-native';

import { buildCafe, buildSavedCafe, buildVisit } from '@/testing/builders';
import { buildError, buildPage } from '@/testing/fakeHttp';
import { buildCafeDetail, buildCafePhoto, buildCafeVisit } from '@/testing/placeBuilders';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

const SAVED = { cafes: [buildCafe()], savedCafes: [buildSavedCafe()] };
const SAVED_WITH_NOTE = { ...SAVED, savedCafes: [buildSavedCafe({ note: 'Back room' })] };

function renderCafe({ detail, responses, ...options } = {}, path = '/cafes/cafe-1') {
  return renderRoute(path, {
    ...options,
    responses: {
      'GET /cafes/{id}': buildCafeDetail(detail),
      'GET /cafes/{id}/visits': buildPage([]),
      'GET /cafes/{id}/photos': buildPage([]),
      'GET /places/similar': buildPage([]),
      ...responses,
    },
  });
}

describe('the café page', () => {
  it('shows the go-back percentage', async () => {
    await renderCafe({
      detail: { stats: { visitorCount: 3, goBackPct: 67, avgCup: 4, avgRoom: 3 } },
    });

    expect(screen.getByLabelText('67% would go back')).toBeVisible();
  });

  it('says so when there are too few visitors for scores', async () => {
    await renderCafe();

    expect(screen.getByText('Not enough visits yet')).toBeVisible();
  });

  it('marks a closed café instead of showing its hours', async () => {
    await renderCafe({ detail: { isClosed: true } });

    expect(screen.getByText(/closed for good/)).toBeVisible();
    expect(screen.queryByText('Hours not listed')).toBeNull();
  });

  it('hands directions to the maps app', async () => {
    const { device } = await renderCafe();

    await pressButton('Directions');

    expect(device.openDirections).toHaveBeenCalledWith({
      name: 'Café Aurora',
      lat: 60.1699,
      lng: 24.9384,
    });
  });

  it('shares the café', async () => {
    const { device } = await renderCafe();

    await pressButton('Share');

    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining('Café Aurora'));
  });

  it('reports the café from its menu', async () => {
    await renderCafe();
    await pressButton('More on this café');

    await pressButton(/Report this café/);

    expect(screen.getSearchParams()).toMatchObject({ targetType: 'cafe', targetId: 'cafe-1' });
  });

  it('reports a note from its menu', async () => {
    await renderCafe({ responses: { 'GET /cafes/{id}/visits': buildPage([buildCafeVisit()]) } });
    await pressButton('More on Jonas Weber’s visit');

    await pressButton('Report');

    expect(screen.getSearchParams()).toMatchObject({
      targetType: 'visit',
      targetId: 'visit-jonas',
    });
  });

  it('reports a photo from the viewer', async () => {
    await renderCafe({ responses: { 'GET /cafes/{id}/photos': buildPage([buildCafePhoto()]) } });
    await pressButton(/Photo by Jonas Weber/);

    await pressButton('Report photo');

    expect(screen.getSearchParams()).toMatchObject({
      targetType: 'photo',
      targetId: 'photo-jonas',
    });
  });

  it("opens a saved café offline, with the member's visits", async () => {
    await renderCafe({
      isOnline: false,
      ownData: { ...SAVED, visits: [buildVisit({ drink: 'Cortado' })] },
    });

    expect(screen.getByText('14 Mar 2025 · Cortado')).toBeVisible();
  });

  it.each([
    [404, 'Café not found'],
    [500, 'The café didn’t load'],
  ])('explains a %d', async (status, expected) => {
    await renderCafe({ responses: { 'GET /cafes/{id}': buildError(status) } });

    expect(screen.getByRole('heading', { name: expected })).toBeVisible();
  });
});

describe('opening hours', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2025-03-14T17:59:30+02:00') });
    const openIntervals = [
      { opensAt: '2025-03-14T08:00:00+02:00', closesAt: '2025-03-14T18:00:00+02:00' },
      { opensAt: '2025-03-17T09:00:00+02:00', closesAt: '2025-03-17T17:00:00+02:00' },
    ];
    await renderCafe({ detail: { openIntervals } });
  });

  it("expands into the week's table", async () => {
    await pressButton('Open until 18:00');

    expect(screen.getByText('09:00–17:00')).toBeVisible();
  });

  it('changes at closing time', async () => {
    await advanceTime(30_000);

    expect(screen.getByText('Opens Mon 09:00')).toBeVisible();
  });
});

describe('saving', () => {
  it('saves the chosen state', async () => {
    const { http } = await renderCafe();

    await pressControl('radio', 'Want to try');

    expect(http.getRequests('PUT /saved-cafes/cafe-1')[0].body).toEqual({ state: 'want_to_try' });
  });

  it('shows a private note after it is saved', async () => {
    await renderCafe({ ownData: SAVED });
    await pressButton('Add a private note');
    await typeText('Private note', 'Ask for the back room');

    await pressButton('Save note');

    expect(screen.getByRole('button', { name: /Ask for the back room/ })).toBeVisible();
  });

  it('rejects a note over 500 characters', async () => {
    await renderCafe({ ownData: SAVED }, '/cafes/cafe-1/note');

    await typeText('Private note', 'a'.repeat(501));

    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it.each([
    ['without a note, asking nothing', SAVED, false, 'None'],
    ['with a note, once confirmed', SAVED_WITH_NOTE, true, 'None'],
    ['with a note, cancelled', SAVED_WITH_NOTE, false, 'Want to try'],
  ])('handles None %s', async (_, ownData, isConfirmed, expectedState) => {
    const { device } = await renderCafe({ ownData });
    device.confirm.mockResolvedValue(isConfirmed);

    await pressControl('radio', 'None');

    expect(screen.getByRole('radio', { name: expectedState })).toBeChecked();
  });
});

describe('adding a café', () => {
  async function openForm(options, name = 'Aurora') {
    const app = await renderCafe(options, '/cafes/new');
    await typeText('Name', name);
    return app;
  }

  it('sends the name and the centre of the map', async () => {
    const { http } = await openForm();
    const region = { lat: 60.2, lng: 25, latDelta: 0.003, lngDelta: 0.006 };
    fireEvent(screen.getByTestId('map'), 'regionChange', region);

    await pressButton('Add café');

    expect(http.getRequests('POST /cafes')[0].body).toMatchObject({
      name: 'Aurora',
      lat: 60.2,
      lng: 25,
    });
  });

  it('takes coordinates in a build without a map', async () => {
    const { http } = await openForm({ MapView: null, locationPermission: 'denied' });
    await typeText('Position', '60.2, 25.1');

    await pressButton('Add café');

    expect(http.getRequests('POST /cafes')[0].body).toMatchObject({ lat: 60.2, lng: 25.1 });
  });

  it('asks for a missing name and pin', async () => {
    await openForm({ locationPermission: 'denied' }, '');

    await pressButton('Add café');

    expect(screen.getByText('Enter the café’s name.')).toBeVisible();
    expect(screen.getByText('Zoom in until the pin is on the café.')).toBeVisible();
  });

  it.each([
    ['the server', { responses: { 'GET /places/similar': buildPage([buildCafe()]) } }],
    ['the phone when offline', { isOnline: false, ownData: SAVED }],
  ])('first offers a similar café from %s', async (_, options) => {
    await openForm(options);
    await pressButton('Add café');

    await pressButton(/Café Aurora/);

    expect(screen).toHavePathname('/cafes/cafe-1');
  });

  it('leads to the visit form at once, offline too', async () => {
    await openForm({ isOnline: false });
    await pressButton('Add café');

    await pressButton('Log visit');

    expect(screen.getByRole('button', { name: 'Save visit' })).toBeVisible();
  });
});
