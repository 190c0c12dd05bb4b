import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` once, `delayMs` after mounting, unless the component unmounts first. */
export function useTimeout(callback: () => void, delayMs: number): void {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
