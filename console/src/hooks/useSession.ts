import type { StaffSession } from '@qapha/api-types';
import { createContext, use } from 'react';

export const SessionContext = createContext<StaffSession | null>(null);

/** Returns the signed-in staff member. */
export function useSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}
