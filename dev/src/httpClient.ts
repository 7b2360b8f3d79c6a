import { TEST_LOGINS, type TestRole } from './testLogins';

export interface HttpClient {
  /** Resolves with the response, whatever its status. */
  sendRequest(method: string, path: string, body?: unknown): Promise<Response>;
  /** Resolves with the JSON body, and rejects on a status other than 2xx. */
  fetchJson<Body>(method: string, path: string, body?: unknown): Promise<Body>;
}

export function createHttpClient(apiUrl: string, headers: Record<string, string> = {}): HttpClient {
  function sendRequest(method: string, path: string, body?: unknown) {
    if (body === undefined || body instanceof FormData) {
      return fetch(apiUrl + path, { method, headers, body });
    }
    return fetch(apiUrl + path, {
      method,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  async function fetchJson<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return text === '' ? (undefined as Body) : JSON.parse(text);
  }

  return { sendRequest, fetchJson };
}

export async function signInCitizen(apiUrl: string): Promise<HttpClient> {
  const { token } = await createHttpClient(apiUrl).fetchJson<{ token: string }>(
    'POST',
    '/auth/anonymous',
  );
  return createHttpClient(apiUrl, { authorization: `Bearer ${token}` });
}

export async function signInStaff(apiUrl: string, role: TestRole): Promise<HttpClient> {
  const client = createHttpClient(apiUrl);
  const response = await client.sendRequest('POST', '/staff/sessions', TEST_LOGINS[role]);
  const cookie = response.headers.get('set-cookie')?.split(';')[0];
  if (!cookie) {
    throw new Error(`Sign-in with role ${role} returned status ${response.status} and no cookie`);
  }
  return createHttpClient(apiUrl, { cookie });
}

export function createPhotoForm(jpeg: Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
