import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { AxiosError } from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { convertAxiosError } from '@/services/api/ApiError';
import { createAnonymousSession, createBearerHeaders } from '@/services/api/auth';
import { createPublicQuery, fetchVersioned } from '@/services/api/publicQuery';
import { createAppServices } from '@/services/appServices';

import { createFakeDevice, readDeviceStorage } from '../support/fakeDevice';

let server;
let requests;
let routes;
let device;

beforeEach(async () => {
  device = createFakeDevice();
  requests = [];
  routes = {
    '/auth/anonymous': (response) => response.end(`{"token":"token-${requests.length}"}`),
    '/list': (response, { headers }) =>
      headers['if-none-match'] === '"v1"'
        ? response.writeHead(304).end()
        : response.writeHead(200, { ETag: '"v1"' }).end('{"items":["Jeppe"]}'),
  };
  server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization, response });
    routes[request.url](response, request);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => server.close().closeAllConnections());

function launchServices() {
  return createAppServices(device.adapters, `http://127.0.0.1:${server.address().port}`);
}

function fetchList({ http, queryClient }) {
  return queryClient.fetchQuery(createPublicQuery(http, ['list'], '/list'));
}

describe('the device token', () => {
  test('is requested once for concurrent calls and reused after a relaunch', async () => {
    const { http } = launchServices();
    await Promise.all([http.get('/list'), http.get('/list')]);
    await launchServices().http.get('/list');

    expect(requests.map(({ authorization }) => authorization)).toEqual([
      undefined,
      ...Array(3).fill('Bearer token-1'),
    ]);
  });

  test('is not sent with a submission’s sign-in or its requests', async () => {
    const { http, deviceSession } = launchServices();
    await deviceSession.getListToken();

    const { token } = await createAnonymousSession(http);
    await http.get('/list', { headers: createBearerHeaders(token) });

    expect(requests.map(({ authorization }) => authorization)).toEqual([
      undefined,
      undefined,
      'Bearer token-2',
    ]);
  });

  test('that the keychain kept from an earlier install is replaced', async () => {
    device.keychain.set('device-token', 'earlier-token');

    await launchServices().http.get('/list');

    expect([...device.keychain.values()]).toEqual(['token-1']);
  });

  test('is a new identity after clearToken', async () => {
    const { deviceSession } = launchServices();
    await deviceSession.getListToken();

    await deviceSession.clearToken();

    expect(await deviceSession.getListToken()).toBe('token-2');
  });

  test('is not sent with a search', async () => {
    routes['/list?q=Sipho'] = routes['/list'];

    await fetchVersioned(launchServices().http, '/list', { params: { q: 'Sipho' } });

    expect(requests.map(({ authorization }) => authorization)).toEqual([undefined]);
  });

  test('is not needed for a public list when sign-in is rate limited', async () => {
    routes['/auth/anonymous'] = (response) => response.writeHead(429).end('{}');

    const { body } = await fetchVersioned(launchServices().http, '/list');

    expect(body).toEqual({ items: ['Jeppe'] });
  });
});

describe('failures', () => {
  test.each([
    [
      422,
      '{"code":"validationFailed","fieldErrors":{"phone":"invalid"}}',
      { fieldErrors: { phone: 'invalid' }, isRetryable: false },
    ],
    [
      429,
      '{"code":"rateLimited"}',
      { code: 'rateLimited', retryAfterSeconds: 30, isRetryable: true },
    ],
    [502, '<html>Bad gateway</html>', { kind: 'response', status: 502, isRetryable: true }],
    [413, '<html>Too large</html>', { kind: 'response', status: 413, isRetryable: false }],
    [200, '<html>Buy a data bundle</html>', { kind: 'network', isRetryable: true }],
  ])('%i with the body %s', async (status, body, expected) => {
    routes['/list'] = (response) => response.writeHead(status, { 'Retry-After': '30' }).end(body);

    await expect(launchServices().http.get('/list')).rejects.toMatchObject(expected);
  });

  test('a server that never answers is a timeout, by default after 15 s', async () => {
    routes['/list'] = () => {};
    const { http } = launchServices();

    await expect(http.get('/list', { timeout: 20 })).rejects.toMatchObject({ kind: 'timeout' });
    expect(http.defaults.timeout).toBe(15_000);
  });

  test.each([
    ['timeout', 'timeout'],
    ['Unable to resolve host', 'network'],
  ])('Android’s network error "%s" is of kind %s', (responseText, expectedKind) => {
    const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}, { responseText });

    expect(convertAxiosError(error).kind).toBe(expectedKind);
  });
});

describe('the public cache', () => {
  const saveCache = ({ queryClient, persistOptions }) =>
    persistQueryClientSave({ queryClient, ...persistOptions });

  async function relaunchServices() {
    const services = launchServices();
    await persistQueryClientRestore({
      queryClient: services.queryClient,
      ...services.persistOptions,
    });
    return services;
  }

  test('revalidates a list with its ETag after a relaunch', async () => {
    const services = launchServices();
    await fetchList(services);
    await saveCache(services);

    const { body } = await fetchList(await relaunchServices());

    expect(requests.at(-1).response.statusCode).toBe(304);
    expect(body).toEqual({ items: ['Jeppe'] });
  });

  test('keeps a list whose latest refresh failed', async () => {
    const services = launchServices();
    await fetchList(services);
    routes['/list'] = (response) => response.writeHead(500).end('{}');
    await expect(fetchList(services)).rejects.toMatchObject({ status: 500 });
    await saveCache(services);

    const { queryClient } = await relaunchServices();

    expect(queryClient.getQueryState(['list'])).toMatchObject({
      status: 'success',
      data: { body: { items: ['Jeppe'] } },
    });
  });

  test('never stores a query that is not on the allowlist', async () => {
    const services = launchServices();
    await fetchList(services);
    services.queryClient.setQueryData(['submission'], { description: 'A white bakkie' });

    await saveCache(services);

    const storedText = JSON.stringify(await readDeviceStorage(device));
    expect(storedText).toContain('Jeppe');
    expect(storedText).not.toContain('bakkie');
  });
});
