import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageAdapter } from '@/types/adapters';

const TOKEN_KEY = 'device-token';
// The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier install.
const INSTALL_MARKER_KEY = 'has-device-token';

/** The identity used for the profile and the public lists, never for a submission. */
export interface DeviceSession {
  /** Signs in first when no token is stored. Concurrent callers share one sign-in. */
  getToken(): Promise<string>;
  getStoredToken(): Promise<string | null>;
  clearToken(): Promise<void>;
}

export function createDeviceSession(
  secureStorage: SecureStorageAdapter,
  requestToken: () => Promise<string>,
): DeviceSession {
  let tokenPromise: Promise<string> | undefined;

  async function getStoredToken(): Promise<string | null> {
    if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) return secureStorage.getItem(TOKEN_KEY);
    return null;
  }

  async function loadOrCreateToken(): Promise<string> {
    const storedToken = await getStoredToken();
    if (storedToken) return storedToken;
    await secureStorage.removeItem(TOKEN_KEY);
    const token = await requestToken();
    await secureStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    return token;
  }

  return {
    getStoredToken,
    getToken() {
      tokenPromise ??= loadOrCreateToken().catch((error: unknown) => {
        tokenPromise = undefined;
        throw error;
      });
      return tokenPromise;
    },
    async clearToken() {
      await secureStorage.removeItem(TOKEN_KEY);
      tokenPromise = undefined;
    },
  };
}
