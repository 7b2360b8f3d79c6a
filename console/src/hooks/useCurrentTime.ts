import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), TICK_INTERVAL_MS, { autoInvoke: true });
  return now;
}
