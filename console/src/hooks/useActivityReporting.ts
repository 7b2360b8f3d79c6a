import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';

import { useReportActivity } from '@/api/session';

const MIN_REPORT_INTERVAL_MS = 60_000;

/** Keeps the session alive for as long as the keyboard or pointer is in use. */
export function useActivityReporting(): void {
  const reportActivity = useReportActivity();
  const lastReportTime = useRef(0);

  function handleInput() {
    if (Date.now() - lastReportTime.current < MIN_REPORT_INTERVAL_MS) return;
    lastReportTime.current = Date.now();
    reportActivity.mutate();
  }

  useWindowEvent('keydown', handleInput);
  useWindowEvent('pointerdown', handleInput);
  useWindowEvent('wheel', handleInput);
}
