import type { paths, Problem } from '@qapha/api-types';
import createClient from 'openapi-fetch';

import { ApiError } from './problem';

/** The console is served from the API's origin, so the browser attaches the session cookie. */
export const api = createClient<paths>({ baseUrl: window.location.origin });

interface FetchResult<Data> {
  data?: Data;
  error?: Problem | string;
  response: Response;
}

/** Resolves to the response body, or rejects with an `ApiError` for an error status. */
export async function unwrapResponse<Data>(request: Promise<FetchResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new ApiError(response.status, typeof error === 'object' ? error : undefined);
  }
  return data as Data;
}
