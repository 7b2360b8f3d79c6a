import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { HttpService } from './httpService';
import { SERVER_BINARY } from './paths';

const HEALTH_POLL_INTERVAL_MS = 50;

export type ServerEnvironment = Record<string, string>;

export function runServerCommand(environment: ServerEnvironment, args: string[], input?: string) {
  execFileSync(SERVER_BINARY, args, {
    env: { ...process.env, ...environment },
    input,
    stdio: 'pipe',
  });
}

/** Runs `qapha-server serve` and resolves once it answers. */
export async function startServer(
  environment: ServerEnvironment,
  host: string,
  port: number,
): Promise<HttpService> {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: { RUST_LOG: 'warn', ...process.env, ...environment, BIND_ADDRESS: `${host}:${port}` },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) {
      throw new Error(`qapha-server exited with code ${child.exitCode} before serving ${url}`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}
