import { startMemoryServer } from '@qapha/dev/memory-server';

import { createStation } from '../../support/publicRecords';

export const STATION = createStation({ name: 'Hillbrow' });

/** A new in-memory server for each test of the importing file. */
export let server;

beforeEach(async () => {
  server = await startMemoryServer();
  server.state.stations = [STATION];
});

afterEach(() => server.stop());

/** Returns `{submission, pin, ownerToken}` for each record, oldest first. */
export function listServerRecords() {
  return [...server.state.submissions.values()];
}

export function listRequests(route) {
  return server.requests.filter(({ method, path }) => `${method} ${path}`.includes(route));
}
