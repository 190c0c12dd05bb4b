import { millisecondsInDay } from 'date-fns/constants';

import { buildCafe, buildSavedCafe, buildVisit } from '@/testing/builders';
import { buildError, buildPage } from '@/testing/fakeHttp';
import { createFakeOwnDataApi } from '@/testing/fakeOwnDataApi';
import { createHeadlessApp } from '@/testing/headlessApp';
import { buildVisitUpdate } from '@/testing/mutations';

const VISITS = ['a', 'b', 'c'].map((id) => buildVisit({ id }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('reads every page of changes', async () => {
  const { getChanges } = createFakeOwnDataApi({ visits: VISITS });
  const app = await createHeadlessApp({
    responses: { 'GET /me/changes': ({ query }) => getChanges(query.sinceRevision, 1) },
  });

  await app.syncEngine.syncNow();

  expect([...app.getOwnData().visits.keys()]).toEqual(['a', 'b', 'c']);
});

it('leaves own data untouched when nothing has changed', async () => {
  const app = await createHeadlessApp({ ownData: { visits: VISITS } });
  const ownData = app.getOwnData();

  await app.syncEngine.syncNow();

  expect(app.getOwnData()).toBe(ownData);
});

it('shows a waiting edit on top of another device’s edit', async () => {
  const { responses } = createFakeOwnDataApi({
    visits: [buildVisit(), buildVisit({ drink: 'Mocha' })],
  });
  const app = await createHeadlessApp({
    ownData: { visits: [buildVisit()] },
    responses: { ...responses, 'PATCH /visits/{id}': buildError(429) },
  });

  app.syncEngine.enqueue(buildVisitUpdate({ note: 'Mine' }));
  await app.syncEngine.syncNow();

  expect(app.getOwnData().visits.get('visit-1')).toMatchObject({ drink: 'Mocha', note: 'Mine' });
});

it('starts again from revision 0 when the server was restored from a backup', async () => {
  const restoredChanges = createFakeOwnDataApi({ visits: [VISITS[0]] }).getChanges();
  const app = await createHeadlessApp({
    ownData: { visits: VISITS },
    responses: {
      'GET /me/changes': ({ query }) =>
        query.sinceRevision === 0 ? restoredChanges : buildError(409, 'revision_ahead'),
    },
  });

  await app.syncEngine.syncNow();

  expect([...app.getOwnData().visits.keys()]).toEqual(['a']);
});

it.each([
  [6, 'Café Aurora'],
  [8, 'Renamed'],
])('shows a café cached %d days ago as "%s"', async (ageInDays, expectedName) => {
  const app = await createHeadlessApp({
    ownData: { savedCafes: [buildSavedCafe()] },
    responses: { 'GET /cafes': buildPage([buildCafe({ name: 'Renamed' })]) },
  });
  jest.setSystemTime(Date.now() + ageInDays * millisecondsInDay);

  await app.syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getOwnData().cafes.get('cafe-1').name).toBe(expectedName);
});

it('refetches stale cafés 50 at a time', async () => {
  const savedCafes = Array.from({ length: 120 }, (_, index) =>
    buildSavedCafe({ cafeId: `cafe-${index}` }),
  );
  const app = await createHeadlessApp({ ownData: { savedCafes } });
  jest.setSystemTime(Date.now() + 8 * millisecondsInDay);

  await app.syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  const requests = app.http.getRequests('GET /cafes');
  expect(requests.map(({ query }) => query.ids.split(',').length)).toEqual([50, 50, 20]);
});
