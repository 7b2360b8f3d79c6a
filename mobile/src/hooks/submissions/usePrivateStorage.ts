import { createContext, useContext } from 'react';

import type { PrivateStorage } from '@/services/storage/PrivateStorage';

export const PrivateStorageContext = createContext<PrivateStorage | null>(null);

export function usePrivateStorage(): PrivateStorage {
  const storage = useContext(PrivateStorageContext);
  if (!storage) throw new Error('usePrivateStorage requires a SubmissionsProvider ancestor');
  return storage;
}
