import { startMemoryServer } from '@qapha/dev/memory-server';

export const STATION = {
  id: '7d1c7f0e-6f0b-4a55-9d52-0c3f6a1b2e44',
  name: 'Hillbrow',
  kind: 'station',
  province: 'GP',
  lat: -26.19,
  lng: 28.05,
  phones: [],
  services: [],
  hasVictimSupport: false,
  updatedAt: '2026-01-01T00:00:00Z',
};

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
