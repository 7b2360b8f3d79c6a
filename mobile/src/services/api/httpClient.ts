import { create, isAxiosError } from 'axios';
import type { AxiosInstance } from 'axios';

import { ApiError, convertAxiosError } from './ApiError';
import { createBearerHeaders } from './auth';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Otherwise, a request without an Authorization header gets the device token. */
    isDeviceTokenOmitted?: boolean;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(
  apiUrl: string,
  getDeviceToken: () => Promise<string | undefined>,
): AxiosInstance {
  const http = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must fail instead of being read as data.
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    // React Native sends cookies by default, and a proxy's cookie would link separate identities.
    withCredentials: false,
    // Keeps every response out of OkHttp's disk cache. plugins/withIosPrivacy.js covers iOS.
    headers: { 'Cache-Control': 'no-store' },
  });

  http.interceptors.request.use(async (config) => {
    if (config.isDeviceTokenOmitted || config.headers.has('Authorization')) return config;
    try {
      const token = await getDeviceToken();
      if (token) config.headers.set(createBearerHeaders(token));
    } catch (error) {
      // Public data needs no token, but an unreachable server would only time out a second time.
      if (error instanceof ApiError && error.kind !== 'response') throw error;
    }
    return config;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? convertAxiosError(error) : error;
  });

  return http;
}
