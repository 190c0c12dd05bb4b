import { buildMe } from '@/testing/builders';
import { buildError, FakeResponse, NETWORK_FAILURE } from '@/testing/fakeHttp';
import { createHeadlessApp } from '@/testing/headlessApp';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function createAppWithExpiredToken(refreshResponse = NEW_TOKENS) {
  return createHeadlessApp({
    responses: {
      'GET /me': ({ accessToken }) => (accessToken === 'access-2' ? buildMe() : buildError(401)),
      'POST /auth/refresh': refreshResponse,
    },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('refreshes once for concurrent requests with an expired token', async () => {
  const { api, http } = await createAppWithExpiredToken();

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(http.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores the refreshed tokens as one value', async () => {
  const { api, device } = await createAppWithExpiredToken();

  await api.get('/me');

  expect(JSON.parse(await device.secureStorage.getItem('tokens'))).toMatchObject(NEW_TOKENS);
});

it('ends the sign-in when the server rejects the refresh token', async () => {
  const { session } = await createAppWithExpiredToken(buildError(401, 'session_expired'));

  await session.refreshMe();

  expect(session.store.getState()).toEqual({ me: null, account: null, isExpired: true });
});

it.each([
  ['is lost', NETWORK_FAILURE],
  ['is a 429', buildError(429)],
  ['is a 500', buildError(500)],
  ['is a Wi-Fi login page’s 401', new FakeResponse(401, '<html></html>')],
])('stays signed in when the refresh response %s', async (_name, response) => {
  const { session } = await createAppWithExpiredToken(response);

  await session.refreshMe();

  expect(session.store.getState().me).toEqual(buildMe());
});

it('reads the keychain again after a read has failed', async () => {
  const { api, device, session } = await createHeadlessApp();
  jest.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await session.refreshMe();

  expect(await api.get('/me')).toEqual(buildMe());
});

it('sends no request with another account’s tokens', async () => {
  const { device, http, session } = await createHeadlessApp();
  await device.secureStorage.setItem(
    'tokens',
    JSON.stringify({ ...NEW_TOKENS, profileId: 'other' }),
  );

  await session.refreshMe();

  expect(http.getRequests()).toEqual([]);
});
