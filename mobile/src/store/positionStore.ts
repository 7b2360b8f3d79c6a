import { createStore } from 'zustand/vanilla';

import type {
  Coordinates,
  LocationAdapter,
  PermissionStatus,
  PositionResult,
} from '@/types/adapters';

export type PositionStatus =
  'checking' | 'locating' | Exclude<PermissionStatus, 'granted'> | PositionResult['status'];

export interface PositionState {
  status: PositionStatus;
  /** While `status` is `locating` or `unavailable`, this is the last known position. */
  position?: Coordinates;
  /** Never prompts. Resolves to the new fix, if there is one. */
  refreshPosition: () => Promise<Coordinates | undefined>;
  /** Prompts for permission where necessary. Resolves to the new fix, if there is one. */
  requestPosition: () => Promise<Coordinates | undefined>;
}

/** One screen's view of the device position. It is held in memory only. */
export function createPositionStore(location: LocationAdapter) {
  return createStore<PositionState>((setState, getState) => {
    async function locateDevice(permissionResult: Promise<PermissionStatus>) {
      try {
        const permission = await permissionResult;
        if (permission !== 'granted') {
          // After a first refusal Android reports `undetermined`, since it may prompt again.
          const status = getState().status === 'denied' ? 'denied' : permission;
          setState({ status, position: undefined });
          return undefined;
        }
        const position = getState().position ?? (await location.getLastKnownPosition());
        setState({ status: 'locating', position: position ?? undefined });

        const result = await location.getCurrentPosition();
        const fix = result.status === 'found' ? result.coordinates : undefined;
        const fallback = result.status === 'unavailable' ? getState().position : undefined;
        setState({ status: result.status, position: fix ?? fallback });
        return fix;
      } catch {
        setState({ status: 'unavailable' });
        return undefined;
      }
    }

    return {
      status: 'checking',
      refreshPosition: () => locateDevice(location.getPermission()),
      requestPosition: () => locateDevice(location.requestPermission()),
    };
  });
}
