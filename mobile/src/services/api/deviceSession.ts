import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageAdapter } from '@/types/adapters';

const TOKEN_KEY = 'device-token';
// The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier install.
const INSTALL_MARKER_KEY = 'has-device-token';
const RESERVATION_KEY = 'is-device-token-reserved';

/** The identity used for the profile and the public lists, never for a submission. */
export interface DeviceSession {
  /**
   * Resolves to `undefined` once the token is reserved. The lists are fetched together with the
   * phone's reports, so a token that identifies a profile would identify their sender.
   */
  getListToken(): Promise<string | undefined>;
  /** Returns the profile's token, which no list has carried. Calls must not overlap. */
  reserveToken(): Promise<string>;
  /** Deletes, instead of returning, a token that belongs to an earlier install. */
  getStoredToken(): Promise<string | null>;
  clearToken(): Promise<void>;
}

export function createDeviceSession(
  secureStorage: SecureStorageAdapter,
  requestToken: () => Promise<string>,
): DeviceSession {
  let cachedToken: string | undefined;
  let pendingToken: Promise<string> | undefined;
  // Set before the reservation is stored, so that no list takes the new token in between.
  let hasStartedReservation = false;

  async function getStoredToken(): Promise<string | null> {
    if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) return secureStorage.getItem(TOKEN_KEY);
    await secureStorage.removeItem(TOKEN_KEY);
    return null;
  }

  async function createToken(): Promise<string> {
    const token = await requestToken();
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    await secureStorage.setItem(TOKEN_KEY, token);
    return token;
  }

  async function loadToken(): Promise<string> {
    cachedToken ??= (await getStoredToken()) ?? (await createToken());
    return cachedToken;
  }

  /** Signs in first when no token is stored. Concurrent callers share one sign-in. */
  function getToken(): Promise<string> {
    pendingToken ??= loadToken().finally(() => (pendingToken = undefined));
    return pendingToken;
  }

  async function removeToken(): Promise<void> {
    await secureStorage.removeItem(TOKEN_KEY);
    cachedToken = undefined;
  }

  return {
    getStoredToken,
    async getListToken() {
      const isReserved = (await AsyncStorage.getItem(RESERVATION_KEY)) || hasStartedReservation;
      return isReserved ? undefined : getToken();
    },
    async reserveToken() {
      hasStartedReservation = true;
      if (!(await AsyncStorage.getItem(RESERVATION_KEY))) {
        await Promise.allSettled([pendingToken]);
        await removeToken();
        await AsyncStorage.setItem(RESERVATION_KEY, 'true');
      }
      return getToken();
    },
    async clearToken() {
      await removeToken();
      hasStartedReservation = false;
      await AsyncStorage.removeItem(RESERVATION_KEY);
    },
  };
}
