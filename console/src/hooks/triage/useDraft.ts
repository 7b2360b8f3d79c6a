import { useQuery } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

import { useSession } from '@/hooks/useSession';
import { type DraftStore, openDraftStore } from '@/utils/triage/draftStore';

type DraftName = `${'reply' | 'note' | 'referral' | 'phoneTipOff'}.${string}`;

export const DraftStoreContext = createContext<DraftStore | null>(null);

/** The store is cached as a query, so its key and plaintext are dropped when the session ends. */
export function useDraftStoreQuery() {
  const { id, draftKey } = useSession();
  return useQuery({
    queryKey: ['draftStore', id],
    queryFn: () => openDraftStore(id, draftKey),
    staleTime: 'static',
  });
}

export function useDraftStore(): DraftStore {
  const store = use(DraftStoreContext);
  if (!store) throw new Error('useDraftStore must be called inside DraftStoreContext');
  return store;
}

/** Like `useState`, for text that survives navigation, a reload and a fresh sign-in. */
export function useDraft(name: DraftName): [string, (text: string) => void] {
  const store = useDraftStore();
  const text = useSyncExternalStore(store.subscribe, () => store.getDraft(name));
  return [text, (newText) => void store.setDraft(name, newText)];
}
