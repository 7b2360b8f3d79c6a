const STORAGE_PREFIX = 'qapha.draft.';
const MAX_DRAFT_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const IV_LENGTH = 12;

export interface DraftStore {
  getDraft: (name: string) => string;
  /** Updates the draft at once and resolves when it is stored. Empty text deletes it. */
  setDraft: (name: string, text: string) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/**
 * Loads one staff member's unsent text from `localStorage`. It is encrypted with `draftKey`, which
 * the server sends only to that person's session, so the next user of the computer cannot read it.
 */
export async function openDraftStore(staffId: string, draftKey: string): Promise<DraftStore> {
  const key = await crypto.subtle.importKey('raw', decodeBase64(draftKey), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const prefix = `${STORAGE_PREFIX}${staffId}.`;
  const drafts = new Map<string, string>();
  const listeners = new Set<() => void>();

  deleteExpiredDrafts();
  for (const [storageKey, entry] of Object.entries<string>(localStorage)) {
    if (!storageKey.startsWith(prefix)) continue;
    const [, ciphertext = ''] = entry.split(':');
    // A corrupt entry must not make the other drafts, or the inbox, unavailable.
    const text = await decryptText(key, ciphertext).catch(() => '');
    drafts.set(storageKey.slice(prefix.length), text);
  }

  return {
    getDraft: (name) => drafts.get(name) ?? '',
    setDraft: async (name, text) => {
      drafts.set(name, text);
      listeners.forEach((listener) => listener());
      if (text === '') return localStorage.removeItem(prefix + name);
      const ciphertext = await encryptText(key, text);
      // Encryptions can finish out of order, so only the current text is written.
      if (drafts.get(name) === text)
        localStorage.setItem(prefix + name, `${Date.now()}:${ciphertext}`);
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The server's retention purge cannot reach the browser, so abandoned drafts of all staff expire. */
function deleteExpiredDrafts(): void {
  for (const [storageKey, entry] of Object.entries<string>(localStorage)) {
    const [savedAt] = entry.split(':');
    if (storageKey.startsWith(STORAGE_PREFIX) && Date.now() - Number(savedAt) > MAX_DRAFT_AGE_MS) {
      localStorage.removeItem(storageKey);
    }
  }
}

async function encryptText(key: CryptoKey, text: string): Promise<string> {
  const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
  const plaintext = new TextEncoder().encode(text);
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext);
  return encodeBase64([...iv, ...new Uint8Array(ciphertext)]);
}

async function decryptText(key: CryptoKey, encoded: string): Promise<string> {
  const bytes = decodeBase64(encoded);
  const iv = bytes.slice(0, IV_LENGTH);
  const plaintext = await crypto.subtle.decrypt(
    { name: 'AES-GCM', iv },
    key,
    bytes.slice(IV_LENGTH),
  );
  return new TextDecoder().decode(plaintext);
}

function encodeBase64(bytes: number[]): string {
  return btoa(bytes.map((byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(encoded: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
}
