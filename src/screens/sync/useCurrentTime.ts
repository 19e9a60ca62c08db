import { useEffect, useState } from 'react';

/** Returns `Date.now()`, and renders the component again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
