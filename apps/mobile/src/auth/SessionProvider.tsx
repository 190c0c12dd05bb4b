import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

import { watchConnectivity } from '@/api/connectivity';
import { createQueryClient } from '@/api/queryClient';
import { useDevice } from '@/device';

import { createSession, type Session } from './session';

const SessionContext = createContext<Session | null>(null);

function clearPhotoCaches() {
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export function SessionProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [session] = useState(() => createSession(device));
  // Runs the sign-in and onboarding calls. Each account has a query client of its own.
  const [queryClient] = useState(createQueryClient);
  const { connectivity, store } = session;

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => watchConnectivity(connectivity, setOnline));
    return device.network.subscribe((isOnline) => connectivity.setState({ isOnline }));
  }, [connectivity, device.network]);

  useEffect(() => {
    return store.subscribe(({ account }) => {
      if (account) return;
      clearPhotoCaches();
      device.deleteCachedFiles();
    });
  }, [device, store]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside a SessionProvider.');
  return session;
}
