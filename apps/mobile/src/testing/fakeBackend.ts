import type { Me } from '@/api/types';
import { saveTokens } from '@/auth/credentials';
import { ME_KEY } from '@/auth/session';
import type { DeviceServices } from '@/device';
import { addMutations } from '@/offline/addMutations';
import { createLocalData } from '@/offline/localData';
import { EMPTY_SNAPSHOT } from '@/offline/snapshot';
import { createSnapshotStorage } from '@/offline/snapshotStorage';
import type { Mutation } from '@/offline/types';
import { createAccountStorage } from '@/stores/accountStorage';
import { createStoredValue } from '@/stores/storedValue';

import { buildMe } from './builders';
import { createFakeHttp, NO_CONTENT, type FakeHttp, type FakeRequest } from './fakeHttp';
import { createFakeOwnDataApi, type OwnDataRows } from './fakeOwnDataApi';

export const FAKE_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** An API that signs `me` in, stores the member's own data and accepts every queued write. */
export function createFakeBackend(me: Me = buildMe(), ownData: OwnDataRows = {}): FakeHttp {
  let currentMe = me;
  return createFakeHttp({
    ...createFakeOwnDataApi(ownData).responses,
    'POST /auth/email/request': NO_CONTENT,
    'POST /auth/email/verify': FAKE_TOKENS,
    'POST /auth/refresh': FAKE_TOKENS,
    'POST /auth/sign-out': NO_CONTENT,
    'GET /me': () => currentMe,
    'PATCH /me': ({ body }: FakeRequest) => (currentMe = { ...currentMe, ...(body as object) }),
    'POST /realtime/tickets': { ticket: 'ticket-1' },
    'GET /activity/unread': { unreadCount: 0 },
    '(PUT|DELETE) /(follows|followers|blocks)/{profileId}': NO_CONTENT,
    '(PUT|DELETE) /visits/{id}/like': NO_CONTENT,
    'POST /visits/{id}/comments': NO_CONTENT,
    'DELETE /comments/{id}': NO_CONTENT,
    'POST /reports': NO_CONTENT,
  });
}

/** Leaves `device` as a sign-in of `me` would. */
export async function storeSignIn(device: DeviceServices, me: Me): Promise<void> {
  createStoredValue<Me>(device.storage, ME_KEY).write(me);
  await saveTokens(device.secureStorage, { ...FAKE_TOKENS, profileId: me.id });
}

/** Leaves `device` as a finished sync of `ownData` would. */
export function storeSnapshot(device: DeviceServices, me: Me, ownData: OwnDataRows): void {
  const changes = createFakeOwnDataApi(ownData).getChanges();
  const cafes = [...changes.cafes, ...(ownData.cafes ?? [])];
  createSnapshotStorage(createAccountStorage(device.storage, me.id)).append(EMPTY_SNAPSHOT, {
    ...changes,
    cafes: cafes.map((cafe) => ({ ...cafe, fetchedAt: Date.now() })),
  });
}

/** Leaves `device` as making `mutations` offline would. */
export function storeQueue(device: DeviceServices, me: Me, mutations: Mutation[]): void {
  const localData = createLocalData(createAccountStorage(device.storage, me.id), device.photoFiles);
  localData.updateQueue((queue, createEntry, snapshot) =>
    addMutations(queue, mutations, createEntry, snapshot),
  );
}
