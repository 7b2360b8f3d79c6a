import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Epoch milliseconds, updated periodically and on a return to the foreground. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, []);
  return currentTime;
}
