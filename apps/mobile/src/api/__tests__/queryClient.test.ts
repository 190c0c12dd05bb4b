import { QueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { createConnectivity } from '../connectivity';
import { createQueryClient } from '../queryClient';
import { createTransport } from '../transport';

it.each([
  [AxiosError.ERR_NETWORK, true],
  [AxiosError.ETIMEDOUT, false],
])('repeats a first load that failed with %s on reconnect: %s', async (code, expected) => {
  const adapter = () => Promise.reject(new AxiosError('Failed', code));
  const sendRequest = createTransport({ apiUrl: '', connectivity: createConnectivity(), adapter });
  const observer = new QueryObserver(createQueryClient(), {
    queryKey: ['/me'],
    queryFn: () => sendRequest({ method: 'get', url: '/me' }),
    gcTime: Infinity,
  });

  await observer.refetch();

  expect(observer.shouldFetchOnReconnect()).toBe(expected);
});
