import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '@/hooks/useServices';
import { createPositionStore } from '@/store/positionStore';
import type { PositionState, PositionStatus } from '@/store/positionStore';

/** The statuses that the user resolves in the system settings. */
const BLOCKED_STATUSES: PositionStatus[] = ['undetermined', 'denied', 'servicesDisabled'];

/** Locates the phone if permission is already granted; only `requestPosition` shows a prompt. */
export function useDevicePosition(): PositionState {
  const { location } = useAdapters();
  const [store] = useState(() => createPositionStore(location));

  useEffect(() => {
    const { refreshPosition } = store.getState();
    void refreshPosition();
    return focusManager.subscribe((isFocused) => {
      if (isFocused && BLOCKED_STATUSES.includes(store.getState().status)) void refreshPosition();
    });
  }, [store]);

  return useStore(store);
}
