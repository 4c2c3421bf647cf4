import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns the epoch time, refreshed often enough for text that shows minutes. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
