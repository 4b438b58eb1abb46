import { useEffect, useState } from 'react';

import { getServerTime } from '@/src/data/serverClockSlice';

import { useAppStore } from './useStore';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns the server's time, updated often enough for labels such as "Due today". */
export function useNow(): Date {
  const store = useAppStore();
  const [now, setNow] = useState(() => getServerTime(store.getState()));
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime(store.getState())), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);
  return now;
}
