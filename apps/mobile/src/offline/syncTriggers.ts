import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { watchConnectivity } from '@/api/connectivity';
import { invalidatePaths } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import type { LiveTopic } from '@/realtime/liveConnection';

import { INTERACTION_PATHS, RELATION_PATHS } from './queryUpdater';

/** Catches changes whose live event was lost, or never sent because the socket is down. */
const POLL_INTERVAL_MS = 60_000;

/** The `feed` topic refetches nothing: the feed offers its new rows instead of inserting them. */
const TOPIC_PATHS: Partial<Record<LiveTopic, string[]>> = {
  connected: ['/activity'],
  activity: ['/activity', '/follow-requests', ...INTERACTION_PATHS],
  people: RELATION_PATHS,
  me: ['/profiles'],
  imports: ['/imports'],
  exports: ['/exports'],
};

/** Syncs now, on foreground, on live events and on a timer. Returns the function that stops it. */
export function startSyncTriggers(account: Account, refreshMe: () => Promise<void>): () => void {
  const { connectivity, liveConnection, queryClient, syncEngine } = account;

  function resumeSync() {
    void syncEngine.syncNow();
    void refreshMe();
    liveConnection.connect();
  }

  function handleAppStateChange(status: AppStateStatus) {
    focusManager.setFocused(status !== 'background');
    if (status === 'active') resumeSync();
    if (status === 'background') liveConnection.disconnect();
  }

  function handleLiveEvent(topic: LiveTopic) {
    if (topic === 'changes' || topic === 'connected') void syncEngine.pullNow();
    if (topic === 'me') void refreshMe();
    void invalidatePaths(queryClient, TOPIC_PATHS[topic] ?? []);
  }

  syncEngine.start();
  const pollTimer = setInterval(() => {
    if (focusManager.isFocused()) void syncEngine.pullNow();
  }, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const stopListening = liveConnection.subscribe(handleLiveEvent);
  const stopWatching = watchConnectivity(connectivity, (isOnline) => {
    if (isOnline && focusManager.isFocused()) resumeSync();
  });
  resumeSync();

  return () => {
    clearInterval(pollTimer);
    appStateSubscription.remove();
    // A sign-in can end in the background, and the next one must not inherit that state.
    focusManager.setFocused(undefined);
    stopListening();
    stopWatching();
    liveConnection.disconnect();
    syncEngine.stop();
  };
}
