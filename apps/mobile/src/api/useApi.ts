import { useAccount } from '@/auth/useAccount';

import type { ApiClient } from './client';

/** For calls that need a connection. Writes that work offline go through `useEnqueue`. */
export function useApi(): ApiClient {
  return useAccount().api;
}
