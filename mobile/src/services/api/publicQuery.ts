import { queryOptions } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

/** A response body with the validator for its next conditional request. */
export interface Versioned<Body> {
  body: Body;
  etag?: string;
}

type QueryParams = Record<string, string | number | undefined>;

interface FetchOptions<Body> {
  params?: QueryParams;
  previous?: Versioned<Body>;
  signal?: AbortSignal;
}

/** The persistence allowlist. Persisted data is not encrypted, so it must be public. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

/** Fetches a public resource; returns `previous` when the server answers 304. */
export async function fetchVersioned<Body>(
  http: AxiosInstance,
  path: string,
  { params, previous, signal }: FetchOptions<Body> = {},
): Promise<Versioned<Body>> {
  const response = await http.get<Body>(path, {
    params,
    signal,
    // A search for a name would link this phone to a later tip-off about that person.
    isDeviceTokenOmitted: params?.q !== undefined,
    headers: { 'If-None-Match': previous?.etag },
    validateStatus: (status) => status === 200 || (status === 304 && previous !== undefined),
  });
  if (response.status === 304 && previous) return previous;
  return { body: response.data, etag: response.headers.etag };
}

function selectBody<Body>({ body }: Versioned<Body>): Body {
  return body;
}

export function createPublicQuery<Body>(
  http: AxiosInstance,
  queryKey: QueryKey,
  path: string,
  params?: QueryParams,
  { isPersisted = true } = {},
) {
  return queryOptions<Versioned<Body>, Error, Body>({
    queryKey,
    queryFn: ({ client, signal }) =>
      fetchVersioned<Body>(http, path, { params, signal, previous: client.getQueryData(queryKey) }),
    select: selectBody,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
}
