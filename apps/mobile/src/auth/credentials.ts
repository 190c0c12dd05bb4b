import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ResponseBody } from '@/api/client';
import { RequestError } from '@/api/errors';
import type { SendRequest } from '@/api/transport';
import type { SecureStorage } from '@/device';

const TOKENS_KEY = 'tokens';
const REFRESH_REJECTION_STATUSES = [400, 401, 403];

export type Tokens = ResponseBody<'post', '/auth/email/verify'>;

type StoredTokens = Tokens & { profileId: string };

/** One account's tokens. They are never used for another account's requests. */
export interface Credentials {
  store: StoreApi<{ tokens: Tokens | null }>;
  /** Adds the access token, and repeats the request once with a new one after a 401. */
  sendRequest: SendRequest;
  /** Renews the access token if it has expired, for requests that bypass `sendRequest`. */
  checkAccessToken: () => void;
  /** Makes every later request fail. */
  close: () => void;
}

interface CredentialsOptions {
  profileId: string;
  transport: SendRequest;
  secureStorage: SecureStorage;
  onExpire: (reason: RequestError) => void;
}

export function saveTokens(secureStorage: SecureStorage, tokens: StoredTokens): Promise<void> {
  return secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)).catch(throwKeychainError);
}

export async function deleteTokens(secureStorage: SecureStorage): Promise<void> {
  // Tokens that outlive a failed removal are unused, and are removed again at the next launch.
  await secureStorage.removeItem(TOKENS_KEY).catch(() => undefined);
}

function throwKeychainError(): never {
  throw new RequestError(0, 'keychain_unavailable', 'Unlock your phone and try again.');
}

function createSignedOutError(): RequestError {
  return new RequestError(401, 'signed_out', 'Your sign-in has ended. Sign in again.');
}

function hasStatus(error: unknown, statuses: number[]): error is RequestError {
  return error instanceof RequestError && statuses.includes(error.status);
}

export function createCredentials(options: CredentialsOptions): Credentials {
  const { profileId, transport, secureStorage, onExpire } = options;
  const store = createStore<{ tokens: Tokens | null }>(() => ({ tokens: null }));
  const anonymousApi = createApiClient(transport);
  let activeRefresh: Promise<Tokens> | null = null;
  let activeCheck: Promise<unknown> | null = null;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw createSignedOutError();
  }

  function expireSession(reason = createSignedOutError()): never {
    if (!isClosed) onExpire(reason);
    throw createSignedOutError();
  }

  async function loadTokens(): Promise<Tokens> {
    const json = await secureStorage.getItem(TOKENS_KEY).catch(throwKeychainError);
    const tokens = json === null ? null : (JSON.parse(json) as StoredTokens);
    if (tokens?.profileId !== profileId) expireSession();
    store.setState({ tokens });
    return tokens;
  }

  async function refreshTokens({ refreshToken }: Tokens): Promise<Tokens> {
    const tokens = await anonymousApi
      .post('/auth/refresh', { body: { refreshToken } })
      .catch((error: unknown) => {
        if (hasStatus(error, REFRESH_REJECTION_STATUSES)) expireSession(error);
        throw error;
      });
    assertOpen();
    store.setState({ tokens });
    await saveTokens(secureStorage, { ...tokens, profileId });
    return tokens;
  }

  async function replaceTokens(rejectedTokens: Tokens): Promise<Tokens> {
    const { tokens } = store.getState();
    if (tokens && tokens.accessToken !== rejectedTokens.accessToken) return tokens;
    activeRefresh ??= refreshTokens(rejectedTokens).finally(() => (activeRefresh = null));
    return activeRefresh;
  }

  const sendRequest: SendRequest = async (request) => {
    function sendWithTokens({ accessToken }: Tokens) {
      assertOpen();
      return transport({ ...request, accessToken });
    }

    const tokens = store.getState().tokens ?? (await loadTokens());
    try {
      return await sendWithTokens(tokens);
    } catch (error) {
      if (isClosed || !hasStatus(error, [401])) throw error;
      return sendWithTokens(await replaceTokens(tokens));
    }
  };

  return {
    store,
    sendRequest,
    checkAccessToken() {
      activeCheck ??= createApiClient(sendRequest)
        .get('/me')
        .catch(() => undefined)
        .finally(() => (activeCheck = null));
    },
    close() {
      isClosed = true;
    },
  };
}
