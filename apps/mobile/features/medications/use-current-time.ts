import { useEffect, useState } from 'react';

import { subscribeToResume } from '@/lib/query';

const MINUTE_MS = 60_000;

/** The current time, updated at each full minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToResume(() => setNow(new Date())), []);
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
