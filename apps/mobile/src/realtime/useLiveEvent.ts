import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/auth/useAccount';

import type { LiveTopic } from './liveConnection';

export function useLiveEvent(topic: LiveTopic, listener: () => void): void {
  const { liveConnection } = useAccount();
  const handleEvent = useEffectEvent((eventTopic: LiveTopic) => {
    if (eventTopic === topic) listener();
  });

  useEffect(
    () => liveConnection.subscribe((eventTopic) => handleEvent(eventTopic)),
    [liveConnection],
  );
}
