import { buildError, createFakeHttp, FakeResponse, NETWORK_FAILURE } from '@/testing/fakeHttp';

import { createApiClient } from '../client';
import { createConnectivity } from '../connectivity';
import { createTransport } from '../transport';

function createApi(response = {}) {
  const adapter = jest.fn(createFakeHttp({ '.*': response }).adapter);
  const connectivity = createConnectivity();
  const api = createApiClient(
    createTransport({ apiUrl: 'https://api.test', connectivity, adapter }),
  );
  return { api, adapter, connectivity };
}

it('times out after 15 seconds', async () => {
  const { api, adapter } = createApi();

  await api.get('/me');

  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
});

it('escapes path parameters', async () => {
  const { api, adapter } = createApi();

  await api.get('/cafes/{cafe_id}', { path: { cafe_id: '../me?x' } });

  expect(adapter.mock.calls[0][0].url).toBe('/cafes/..%2Fme%3Fx');
});

it('exposes the API’s field messages', async () => {
  const { api } = createApi(
    buildError(409, 'handle_taken', 'Taken.', { handle: ['It is taken.'] }),
  );

  const error = await api.patch('/me', { body: { handle: 'mara' } }).catch((reason) => reason);

  expect(error.getFieldMessage('handle')).toBe('It is taken.');
});

it.each([
  ['no response', true, NETWORK_FAILURE],
  ['a 200 with HTML', true, new FakeResponse(200, '<html></html>')],
  ['a 403 with foreign JSON', true, new FakeResponse(403, { error: 'Log in' })],
  ['a proxy’s 502', true, new FakeResponse(502, '')],
  ['a 500 with HTML', false, new FakeResponse(500, '<html></html>')],
  ['the API’s 404', false, buildError(404)],
])('treats %s as offline: %s', async (_name, isOffline, response) => {
  const { api, connectivity } = createApi(response);

  await expect(api.get('/me')).rejects.toMatchObject({ isOffline });
  expect(connectivity.getState().isOnline).toBe(!isOffline);
});

it('stays online when only an upload fails', async () => {
  const { api, connectivity } = createApi(NETWORK_FAILURE);
  const options = { path: { visit_id: 'visit-1' }, body: new FormData() };

  await api.post('/visits/{visit_id}/photos', options).catch(() => undefined);

  expect(connectivity.getState().isOnline).toBe(true);
});

it('stays online when a request is cancelled', async () => {
  const { api, connectivity } = createApi();

  await api.get('/me', { signal: AbortSignal.abort() }).catch(() => undefined);

  expect(connectivity.getState().isOnline).toBe(true);
});
