import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type FakeRelay, startFakeRelay } from './fakeRelay';
import { findFreePort, type HttpService } from './httpService';
import { CONSOLE_BUILD_DIRECTORY } from './paths';
import { seedDatabase } from './seed';
import { runServerCommand, type ServerEnvironment, startServer } from './serverProcess';

const DEVELOPMENT_SECRET_KEY = '0123456789abcdef'.repeat(4);

/** The real server with sample data, and the fake relay that it pushes to. */
export interface Backend extends HttpService {
  relay: FakeRelay;
  dataDirectory: string;
  /** Runs a `qapha-server` command against this backend's database. */
  runCommand(args: string[], input?: string): void;
}

interface BackendOptions {
  dataDirectory: string;
  host?: string;
  port?: number;
  environment?: ServerEnvironment;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  await seedDataDirectory(options.dataDirectory);
  return startServices(options);
}

/** Seeds through a server of its own, so that the caller's settings cannot refuse the samples. */
async function seedDataDirectory(dataDirectory: string) {
  // The marker is written last, so an interrupted seeding starts again from an empty directory.
  const markerPath = path.join(dataDirectory, 'seeded');
  if (existsSync(markerPath)) return;
  rmSync(dataDirectory, { recursive: true, force: true });
  mkdirSync(dataDirectory, { recursive: true });

  const backend = await startServices({ dataDirectory });
  await seedDatabase(backend).finally(backend.stop);
  writeFileSync(markerPath, '');
}

async function startServices(options: BackendOptions): Promise<Backend> {
  const relay = await startFakeRelay();
  const { dataDirectory, host = '127.0.0.1', port = await findFreePort() } = options;
  const environment = {
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    DATABASE_URL: `sqlite://${path.join(dataDirectory, 'qapha.db')}`,
    CONSOLE_DIRECTORY: CONSOLE_BUILD_DIRECTORY,
    PUSH_RELAY_URL: relay.url,
    STAFF_TOTP_REQUIRED: 'false',
    ...options.environment,
  };
  const server = await startServer(environment, host, port);
  return {
    url: server.url,
    relay,
    dataDirectory,
    runCommand: (args, input) => runServerCommand(environment, args, input),
    async stop() {
      await Promise.all([server.stop(), relay.stop()]);
    },
  };
}

/** Starts a backend on a free loopback port. Stopping it deletes its database. */
export async function startTemporaryBackend(environment?: ServerEnvironment): Promise<Backend> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'qapha-'));
  const backend = await startBackend({ dataDirectory, environment });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
