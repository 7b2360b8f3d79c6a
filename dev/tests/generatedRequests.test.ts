import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  createPhotoForm,
  drawStreetScene,
  signInCitizen,
  signInStaff,
  startTemporaryBackend,
} from '../src';
import { createTipOff } from './contract/support';
import { operations, readDocumentedBody } from './openApi';
import { createRequestArbitrary } from './requestArbitraries';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let backend;
let citizen;
let admin;
let adminId;
let operator;
let jpeg;

beforeAll(async () => {
  backend = await startTemporaryBackend({ RATE_LIMIT_PER_MINUTE: '1000000' });
  citizen = await signInCitizen(backend.url);
  admin = await signInStaff(backend.url, 'admin');
  adminId = (await admin.fetchJson('GET', '/staff/sessions/current')).id;
  operator = await signInStaff(backend.url, 'operator');
  jpeg = await drawStreetScene();
});
afterAll(() => backend.stop());

/** Generated requests end sessions and lock accounts, so those routes get clients of their own. */
async function selectClient(template) {
  if (template.startsWith('/staff/sessions')) return signInStaff(backend.url, 'admin');
  if (template.startsWith('/staff/account')) return operator;
  return template.startsWith('/staff') ? admin : citizen;
}

/** Returns ids that exist under `template`, so that generated requests get past the lookup. */
async function findStoredIds(client, template) {
  if (template.startsWith('/submissions')) {
    return [(await client.fetchJson('POST', '/tipoffs', createTipOff())).id];
  }
  if (template.startsWith('/media')) {
    return [(await client.fetchJson('POST', '/media', createPhotoForm(jpeg))).photoId];
  }
  const collectionPath = template.split('/{')[0];
  const query = collectionPath === '/staff/submissions' ? '?kind=tip' : '';
  const readIds = async (path) =>
    (await (await client.sendRequest('GET', path)).text()).match(UUID_PATTERN);
  // People hold the ids of stations and images too.
  return (await readIds(collectionPath + query)) ?? (await readIds('/people'));
}

it.each(operations)(
  '$method $template answers generated requests within its schema',
  async (operation) => {
    const client = await selectClient(operation.template);
    const ids = (await findStoredIds(client, operation.template)).filter((id) => id !== adminId);

    await fc.assert(
      fc.asyncProperty(createRequestArbitrary(operation, { ids, jpeg }), async ({ path, body }) => {
        const response = await client.sendRequest(operation.method, path, body);
        expect(response.status).toBeLessThan(500);
        await readDocumentedBody(operation, response);
      }),
      { seed: 10111, numRuns: 60, endOnFailure: true },
    );
  },
);
