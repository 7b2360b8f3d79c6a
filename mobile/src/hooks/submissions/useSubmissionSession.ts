import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PasscodeState } from '@/services/passcode/PasscodeLock';
import type { SubmissionSession } from '@/services/submissions/SubmissionSession';
import type { SendProgress, SubmissionData } from '@/types/submissions';

interface SubmissionSessionContextValue {
  session: SubmissionSession;
  /** Stops the queue, erases private storage and starts an empty session. */
  erasePrivateData: () => Promise<void>;
}

export const SubmissionSessionContext = createContext<SubmissionSessionContextValue | null>(null);

export function useSubmissionSessionContext(): SubmissionSessionContextValue {
  const value = useContext(SubmissionSessionContext);
  if (!value)
    throw new Error('useSubmissionSessionContext requires a SubmissionsProvider ancestor');
  return value;
}

export function useSubmissionSession(): SubmissionSession {
  return useSubmissionSessionContext().session;
}

/** Re-renders when the selection changes by shallow comparison. */
export function useSubmissionData<T>(selector: (data: SubmissionData) => T): T {
  return useStore(useSubmissionSession().repository.store, useShallow(selector));
}

export function useSendProgress(itemId: string): SendProgress | undefined {
  return useStore(useSubmissionSession().queue.progressStore, (progress) => progress[itemId]);
}

export function usePasscodeStatus(): PasscodeState['status'] {
  return useStore(useSubmissionSession().passcodeLock.store, (state) => state.status);
}
