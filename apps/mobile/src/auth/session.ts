import type { AxiosAdapter } from 'axios';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type RequestBody, type ResponseBody } from '@/api/client';
import { createConnectivity, type Connectivity } from '@/api/connectivity';
import type { RequestError } from '@/api/errors';
import { createTransport } from '@/api/transport';
import type { Me } from '@/api/types';
import type { DeviceServices } from '@/device';
import { createStoredValue } from '@/stores/storedValue';

import {
  createAccount,
  deleteAccountData,
  deleteOrphanedPhotoFiles,
  type Account,
} from './account';
import { createCredentials, deleteTokens, saveTokens, type Tokens } from './credentials';

export const ME_KEY = 'me';

type CodeRequest = RequestBody<'post', '/auth/email/request'>;
type CodeVerification = RequestBody<'post', '/auth/email/verify'>;

type SessionState =
  { me: Me; account: Account; isExpired: false } | { me: null; account: null; isExpired: boolean };

export interface Session {
  store: StoreApi<SessionState>;
  connectivity: Connectivity;
  requestCode: (body: CodeRequest) => Promise<ResponseBody<'post', '/auth/email/request'>>;
  verifyCode: (body: CodeVerification) => Promise<void>;
  updateMe: (body: RequestBody<'patch', '/me'>) => Promise<void>;
  /** Never rejects: the stored profile stays in use while the server is unreachable. */
  refreshMe: () => Promise<void>;
  signOut: () => void;
}

type SessionDevice = Pick<DeviceServices, 'apiUrl' | 'photoFiles' | 'secureStorage' | 'storage'>;

/** The stored profile, not the keychain, says who is signed in, so a launch waits for nothing. */
export function createSession(device: SessionDevice, adapter?: AxiosAdapter): Session {
  const { apiUrl, secureStorage } = device;
  const connectivity = createConnectivity();
  const transport = createTransport({ apiUrl, connectivity, adapter });
  const anonymousApi = createApiClient(transport);
  const storedMe = createStoredValue<Me>(device.storage, ME_KEY);
  const store = createStore<SessionState>(() => ({ me: null, account: null, isExpired: false }));
  // A code works once, so its tokens are kept for a retry if the rest of the sign-in fails.
  let lastVerification: { body: CodeVerification; tokens: Tokens } | null = null;
  // Deleting an account can expire its sign-in just before `signOut` is called.
  let lastProfileId: string | null = null;

  function openAccount(me: Me): Account {
    const profileId = me.id;
    lastProfileId = profileId;
    const onExpire = ({ code }: RequestError) =>
      code === 'account_deleted' ? signOut() : closeAccount({ isExpired: true });
    const credentials = createCredentials({ profileId, transport, secureStorage, onExpire });
    const account = createAccount({ profileId, credentials, connectivity, device });
    store.setState({ me, account, isExpired: false });
    return account;
  }

  function closeAccount({ isExpired }: { isExpired: boolean }) {
    store.getState().account?.close();
    storedMe.remove();
    void deleteTokens(secureStorage);
    store.setState({ me: null, account: null, isExpired });
  }

  function saveMe(me: Me | undefined) {
    const currentMe = store.getState().me;
    if (!me || me.id !== currentMe?.id || shallow(me, currentMe)) return;
    storedMe.write(me);
    store.setState({ me });
  }

  async function verifyCode(body: CodeVerification) {
    if (!lastVerification || !shallow(lastVerification.body, body)) {
      lastVerification = { body, tokens: await anonymousApi.post('/auth/email/verify', { body }) };
    }
    const { tokens } = lastVerification;
    const { accessToken } = tokens;
    const api = createApiClient((request) => transport({ ...request, accessToken }));
    const me = await api.get('/me');
    await saveTokens(secureStorage, { ...tokens, profileId: me.id });
    storedMe.write(me);
    lastVerification = null;
    openAccount(me).credentials.store.setState({ tokens });
  }

  function signOut() {
    const { account } = store.getState();
    const refreshToken = account?.credentials.store.getState().tokens?.refreshToken;
    if (lastProfileId) deleteAccountData(device, lastProfileId);
    closeAccount({ isExpired: false });
    if (refreshToken) {
      // Offline, the server's session is left to expire; its only tokens are already deleted.
      anonymousApi.post('/auth/sign-out', { body: { refreshToken } }).catch(() => undefined);
    }
  }

  deleteOrphanedPhotoFiles(device);
  const restoredMe = storedMe.read();
  if (restoredMe) {
    openAccount(restoredMe);
  } else {
    // The iOS keychain outlives an uninstall.
    void deleteTokens(secureStorage);
  }

  const getApi = () => store.getState().account?.api;

  return {
    store,
    connectivity,
    requestCode: (body) => anonymousApi.post('/auth/email/request', { body }),
    verifyCode,
    updateMe: async (body) => saveMe(await getApi()?.patch('/me', { body })),
    refreshMe: async () =>
      getApi()
        ?.get('/me')
        .then(saveMe, () => undefined),
    signOut,
  };
}
