import { buildMe, buildVisit } from '@/testing/builders';
import { createFakeBackend } from '@/testing/fakeBackend';
import { createFakeDevice } from '@/testing/fakeDevice';
import { launchHeadlessApp } from '@/testing/headlessApp';

// Phones hold data in this format. Never edit the fixture: a new format gets a fixture of its own.
import fixture from './fixtures/storage-v1.json';

async function launchWithFixture() {
  const device = createFakeDevice();
  for (const storageName of ['storage', 'secureStorage']) {
    for (const [key, value] of Object.entries(fixture[storageName])) {
      await device[storageName].setItem(key, JSON.stringify(value));
    }
  }
  await device.photoFiles.save('file:///cache/camera.jpg', 'photo-2.jpg');
  return launchHeadlessApp(device, createFakeBackend(buildMe(), { visits: [buildVisit()] }));
}

beforeEach(() => jest.useFakeTimers());

describe('data stored with schema version 1', () => {
  it('shows its visits', async () => {
    const { visits } = (await launchWithFixture()).getOwnData();

    expect([...visits.values()]).toMatchObject([
      { id: 'visit-1', note: 'From the journal', cupScore: 5, photos: [] },
      { id: 'visit-4', note: 'Waiting', photos: [{ fileName: 'photo-2.jpg' }] },
    ]);
  });

  it('keeps its rejected visit', async () => {
    const { rejectedVisits } = (await launchWithFixture()).getOwnData();

    expect(rejectedVisits.get('visit-3').note).toBe('Rejected');
  });

  it('shows its saved cafés', async () => {
    const { savedCafes, cafes } = (await launchWithFixture()).getOwnData();

    const rows = [...savedCafes.values()].map(({ cafeId, state, note }) => [
      cafes.get(cafeId).name,
      state,
      note,
    ]);
    expect(rows).toEqual([
      ['Café Aurora', 'go_back', null],
      ['Kiosk', 'want_to_try', 'Ask for the back room'],
    ]);
  });

  it('sends every waiting change', async () => {
    const { http, syncEngine } = await launchWithFixture();

    await syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(http.getRequests('(?!GET).*')).toMatchObject([
      { target: 'POST /cafes', body: { id: 'cafe-3', name: 'Kiosk', lat: 60.17, lng: 24.94 } },
      { target: 'PUT /saved-cafes/cafe-3', body: { state: 'want_to_try' } },
      { target: 'PATCH /saved-cafes/cafe-3', body: { note: 'Ask for the back room' } },
      { target: 'DELETE /saved-cafes/cafe-2' },
      { target: 'POST /visits', body: { id: 'visit-4', cafeId: 'cafe-1', note: 'Waiting' } },
      { target: 'PATCH /visits/visit-1', body: { cupScore: 5 } },
      { target: 'DELETE /visits/visit-1/photos/photo-1' },
      { target: 'DELETE /visits/visit-2' },
      { target: 'PUT /follows/profile-jonas' },
      { target: 'PUT /followers/profile-jonas' },
      { target: 'PUT /blocks/profile-jonas' },
      { target: 'PUT /visits/visit-9/like' },
      { target: 'POST /visits/visit-9/comments', body: { id: 'comment-2', text: 'Looks good' } },
      { target: 'DELETE /comments/comment-1' },
      { target: 'POST /reports', body: { targetId: 'visit-9', reason: 'spam' } },
      { target: 'POST /visits/visit-4/photos', body: { id: 'photo-2' } },
    ]);
  });
});
