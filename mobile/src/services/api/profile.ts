import type { ProfileInput } from '@qapha/api-types';
import type { AxiosInstance } from 'axios';

import { createBearerHeaders } from './auth';

export async function putProfile(
  http: AxiosInstance,
  token: string,
  profile: ProfileInput,
): Promise<void> {
  await http.put('/profile', profile, { headers: createBearerHeaders(token) });
}

export async function deleteProfile(http: AxiosInstance, token: string): Promise<void> {
  await http.delete('/profile', { headers: createBearerHeaders(token) });
}
