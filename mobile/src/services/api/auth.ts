import type { AnonymousSession } from '@qapha/api-types';
import type { AxiosInstance } from 'axios';

export function createBearerHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Sends no token, so that the server cannot link the new identity to the device's. */
export async function createAnonymousSession(http: AxiosInstance): Promise<AnonymousSession> {
  const response = await http.post<AnonymousSession>('/auth/anonymous', undefined, {
    isDeviceTokenOmitted: true,
  });
  return response.data;
}
