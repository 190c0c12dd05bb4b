import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

interface SignInCode {
  email: string;
  code: string;
}

/** Polls the mail inbox. Returns null while it is empty or unreachable. */
export function useLatestCode(inboxUrl: string): SignInCode | null {
  const [latestCode, setLatestCode] = useState<SignInCode | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${inboxUrl}/codes`)
        .then((response) => response.json() as Promise<SignInCode[]>)
        .then((codes) => setLatestCode(codes[0] ?? null))
        .catch(() => setLatestCode(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inboxUrl]);

  return latestCode;
}
