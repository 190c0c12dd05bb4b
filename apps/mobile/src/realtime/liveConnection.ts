import { getBackoffDelay } from '@/api/backoff';
import type { ApiClient } from '@/api/client';

/** A socket that closes sooner, as it does while Redis is down, does not reset the backoff. */
const STABLE_CONNECTION_MS = 10_000;

/** `connected` is raised by the app itself: events may have been missed until then. */
export type LiveTopic =
  'connected' | 'changes' | 'activity' | 'feed' | 'people' | 'me' | 'imports' | 'exports';

type LiveListener = (topic: LiveTopic) => void;

export interface LiveConnection {
  /** Opens a new socket, and reopens it with backoff until `disconnect` is called. */
  connect: () => void;
  disconnect: () => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: LiveListener) => () => void;
}

export function createLiveConnection(api: ApiClient, apiUrl: string): LiveConnection {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/realtime`;
  const listeners = new Set<LiveListener>();
  let attempt: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function emitTopic(topic: LiveTopic) {
    for (const listener of listeners) listener(topic);
  }

  function scheduleReconnect() {
    retryTimer = setTimeout(connect, getBackoffDelay(failureCount));
    failureCount += 1;
  }

  function openSocket(ticket: string, signal: AbortSignal) {
    const socket = new WebSocket(`${socketUrl}?ticket=${encodeURIComponent(ticket)}`);
    let openedAt = Infinity;
    socket.onopen = () => {
      openedAt = Date.now();
      emitTopic('connected');
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      emitTopic((JSON.parse(data) as { topic: LiveTopic }).topic);
    };
    socket.onclose = () => {
      if (Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
      if (!signal.aborted) scheduleReconnect();
    };
    signal.addEventListener('abort', () => socket.close());
  }

  async function attemptConnection(signal: AbortSignal) {
    try {
      const { ticket } = await api.post('/realtime/tickets');
      if (!signal.aborted) openSocket(ticket, signal);
    } catch {
      if (!signal.aborted) scheduleReconnect();
    }
  }

  function connect() {
    disconnect();
    attempt = new AbortController();
    void attemptConnection(attempt.signal);
  }

  function disconnect() {
    attempt?.abort();
    clearTimeout(retryTimer);
  }

  return {
    connect,
    disconnect,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
