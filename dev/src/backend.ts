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
  host: string;
  port: number;
  environment?: ServerEnvironment;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { dataDirectory, host, port } = options;
  // The marker is written last, so an interrupted seeding starts again from an empty directory.
  const seedMarkerPath = path.join(dataDirectory, 'seeded');
  const isSeeded = existsSync(seedMarkerPath);
  if (!isSeeded) {
    rmSync(dataDirectory, { recursive: true, force: true });
    mkdirSync(dataDirectory, { recursive: true });
  }

  const relay = await startFakeRelay();
  const environment = {
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    DATABASE_URL: `sqlite://${path.join(dataDirectory, 'qapha.db')}`,
    CONSOLE_DIRECTORY: CONSOLE_BUILD_DIRECTORY,
    PUSH_RELAY_URL: relay.url,
    STAFF_TOTP_REQUIRED: 'false',
    ...options.environment,
  };
  const server = await startServer(environment, host, port);
  const backend: Backend = {
    url: server.url,
    relay,
    dataDirectory,
    runCommand: (args, input) => runServerCommand(environment, args, input),
    async stop() {
      await Promise.all([server.stop(), relay.stop()]);
    },
  };

  if (!isSeeded) {
    await seedDatabase(backend).catch(async (error) => {
      await backend.stop();
      throw error;
    });
    writeFileSync(seedMarkerPath, '');
  }
  return backend;
}

/** Starts a backend on a free loopback port. Stopping it deletes its database. */
export async function startTemporaryBackend(environment?: ServerEnvironment): Promise<Backend> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'qapha-'));
  const port = await findFreePort();
  const backend = await startBackend({ dataDirectory, host: '127.0.0.1', port, environment });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
