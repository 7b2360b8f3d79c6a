import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe } from 'vitest';

import { createHttpClient, signInCitizen, signInStaff, startTemporaryBackend } from '../../src';
import { setStatus, startMemoryServer } from '../../src/memoryServer';
import { findOperation, readDocumentedBody } from '../openApi';

/** Wraps `client` so that every response is checked against the OpenAPI file. */
function addContractCheck(client) {
  return async function sendRequest(method, path, body = undefined) {
    const response = await client.sendRequest(method, path, body);
    const { status, headers } = response;
    return {
      status,
      headers,
      body: await readDocumentedBody(findOperation(method, path), response),
    };
  };
}

async function copySampleData(backend, state) {
  const client = createHttpClient(backend.url);
  const fetchItems = async (path) => (await client.fetchJson('GET', path)).items;
  state.stations = await fetchItems('/stations');
  state.stats = await fetchItems(
    '/stats?regionLevel=station&region=Braamfontein&category=Burglary',
  );
  state.people = await fetchItems('/people');
  state.alerts = await fetchItems('/alerts');
  state.socialChannels = await fetchItems('/social');
}

/** Runs the tests of `defineTests` against the Rust server and the in-memory server. */
export function describeContract(defineTests) {
  let backend;
  let memoryServer;

  beforeAll(async () => {
    backend = await startTemporaryBackend();
    memoryServer = await startMemoryServer();
    await copySampleData(backend, memoryServer.state);
  });
  afterAll(() => Promise.all([backend.stop(), memoryServer.stop()]));

  function describeServer(name, getUrl, closeSubmission) {
    describe(name, () =>
      defineTests({
        connectClient: (headers) => addContractCheck(createHttpClient(getUrl(), headers)),
        connectCitizen: async () => addContractCheck(await signInCitizen(getUrl())),
        closeSubmission,
      }),
    );
  }

  describeServer(
    'Rust server',
    () => backend.url,
    async (id) => {
      const admin = await signInStaff(backend.url, 'admin');
      const { version } = await admin.fetchJson('GET', `/staff/submissions/${id}`);
      const change = { version, status: 'Closed', closeReason: 'other' };
      await admin.fetchJson('PUT', `/staff/submissions/${id}/status`, change);
    },
  );
  describeServer(
    'in-memory server',
    () => memoryServer.url,
    (id) => setStatus(memoryServer.state.submissions.get(id).submission, 'Closed'),
  );
}

export function createTipOff(fields = {}) {
  const description = 'A white bakkie stops behind the taxi rank.';
  return { id: randomUUID(), anonymous: true, category: 'drugs', description, ...fields };
}
