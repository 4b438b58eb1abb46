import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - performance.now()) / 1000));
}

/** Counts down to `deadlineMs`, a time on the `performance.now()` clock. */
export function useRemainingSeconds(deadlineMs: number): number {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(deadlineMs));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(getRemainingSeconds(deadlineMs)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);
  return seconds;
}
