import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeStorage } from '@/testing/fakeDevice';

import { createOfflineError, RequestError } from '../errors';
import { createQueryClient } from '../queryClient';
import { createPersistOptions } from '../queryPersistence';

let queryClient;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

async function runQuery(key, queryFn, isPersisted = true) {
  jest.advanceTimersByTime(1);
  await queryClient.prefetchQuery({
    queryKey: [key],
    queryFn,
    meta: { isPersisted },
    staleTime: 0,
  });
}

async function listKeysAfterRestart(nextAppVersion = '1.0.0') {
  const storage = createFakeStorage();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, '1.0.0') });
  queryClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(storage, nextAppVersion),
  });
  return queryClient.getQueriesData({}).map(([[key]]) => key);
}

it('keeps the data of a query whose refetch failed offline', async () => {
  await runQuery('feed', () => 'rows');
  await runQuery('feed', () => Promise.reject(createOfflineError()));

  expect(await listKeysAfterRestart()).toEqual(['feed']);
});

it('drops the data of a query that has become a 404', async () => {
  await runQuery('visit', () => 'visit');
  await runQuery('visit', () => Promise.reject(new RequestError(404, 'not_found', 'Not found.')));

  expect(await listKeysAfterRestart()).toEqual([]);
});

it('skips a query that opts out', async () => {
  await runQuery('nearMe', () => 'rows', false);

  expect(await listKeysAfterRestart()).toEqual([]);
});

it('drops the oldest queries past the size limit', async () => {
  for (const key of ['oldest', 'older', 'newest']) await runQuery(key, () => 'x'.repeat(400_000));

  expect(await listKeysAfterRestart()).toEqual(['newest', 'older']);
});

it('keeps older queries when the newest alone is past the size limit', async () => {
  await runQuery('older', () => 'rows');
  await runQuery('newest', () => 'x'.repeat(1_000_000));

  expect(await listKeysAfterRestart()).toEqual(['older']);
});

it('drops a cache written by another app version', async () => {
  await runQuery('feed', () => 'rows');

  expect(await listKeysAfterRestart('1.1.0')).toEqual([]);
});
