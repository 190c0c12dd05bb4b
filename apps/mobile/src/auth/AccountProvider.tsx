import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { createPersistOptions } from '@/api/queryPersistence';
import { startSyncTriggers } from '@/offline/syncTriggers';

import { useSession } from './SessionProvider';
import { AccountContext, isOnboarded } from './useAccount';

/** Provides the signed-in account and keeps it in sync. Renders nothing without one. */
export function AccountProvider({ children }: PropsWithChildren) {
  const { store, refreshMe } = useSession();
  const { account, me } = useStore(store);

  useEffect(() => {
    if (account) return startSyncTriggers(account, refreshMe);
  }, [account, refreshMe]);

  if (!account || !isOnboarded(me)) return null;

  return (
    <AccountContext key={me.id} value={{ account, me }}>
      <PersistQueryClientProvider
        client={account.queryClient}
        persistOptions={createPersistOptions(account.storage, Constants.expoConfig?.version)}
      >
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
