import type {
  FileAdapter,
  PermissionAdapter,
  PermissionStatus,
  SecureStorageAdapter,
} from '@/types/adapters';

export const browserKeychain: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(`keychain.${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keychain.${key}`),
};

// Cache Storage writes atomically and, unlike localStorage, has room for photos.
const fileCache = caches.open('files');

export const browserFiles: FileAdapter = {
  async readFile(name) {
    const response = await (await fileCache).match(`/${name}`);
    return response ? response.text() : null;
  },
  async writeFile(name, content) {
    await (await fileCache).put(`/${name}`, new Response(content));
  },
  async deleteFile(name) {
    await (await fileCache).delete(`/${name}`);
  },
  async listFiles() {
    const requests = await (await fileCache).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async createUploadPart(photo) {
    return (await fetch(photo)).blob();
  },
};

/** Grants every request, unless localStorage holds `permission.<name>` = `denied`. */
export function createStoredPermission(name: string): PermissionAdapter {
  const key = `permission.${name}`;

  async function getPermission(): Promise<PermissionStatus> {
    return (localStorage.getItem(key) as PermissionStatus | null) ?? 'undetermined';
  }

  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(key, localStorage.getItem(key) ?? 'granted');
      return getPermission();
    },
  };
}
