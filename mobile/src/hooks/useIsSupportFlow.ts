import { createContext, useContext } from 'react';

export const SupportFlowContext = createContext(false);

/** True on Support and on every screen opened from it. Constant for the lifetime of a screen. */
export function useIsSupportFlow(): boolean {
  return useContext(SupportFlowContext);
}
