import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { startBackend } from './backend';
import { PROJECT_DIRECTORY } from './paths';
import { startPreviewGateway } from './previewGateway';
import { TEST_LOGINS } from './testLogins';

const BASE_PORT = Number(process.env.BASE_PORT ?? 8080);
const PORTS = {
  api: BASE_PORT,
  expo: BASE_PORT + 1,
  console: BASE_PORT + 2,
  preview: BASE_PORT + 3,
  previewBundler: BASE_PORT + 4,
};

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.LAN_ADDRESS ?? lanInterface?.address ?? '127.0.0.1';
}

function printAddresses(lanAddress: string) {
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`
  App on a phone    exp://${lanAddress}:${PORTS.expo}
  App in a browser  http://127.0.0.1:${PORTS.preview}
  Staff console     http://127.0.0.1:${PORTS.console}/console/
  API               http://127.0.0.1:${PORTS.api}

  Test logins       ${emails.join(', ')}
  Password          ${TEST_LOGINS.admin.password}

  Ctrl-C stops everything. Delete dev/.data to reset the sample data.
`);
}

function startBundlers(lanAddress: string, apiUrl: string) {
  const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
  return concurrently(
    [
      {
        name: 'phone',
        command: `npm start --silent --workspace mobile -- --port ${PORTS.expo}`,
        env: {
          ...expoEnvironment,
          EXPO_PUBLIC_API_URL: `http://${lanAddress}:${PORTS.api}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        },
      },
      {
        name: 'preview',
        command: `npm start --silent --workspace dev/preview -- --port ${PORTS.previewBundler}`,
        env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1' },
      },
      {
        name: 'console',
        command: `npm start --silent --workspace console -- --host 127.0.0.1 --port ${PORTS.console} --strictPort --clearScreen false`,
        env: { API_URL: apiUrl },
      },
    ],
    { cwd: PROJECT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
}

async function main() {
  const lanAddress = getLanAddress();
  const backend = await startBackend({
    dataDirectory: path.join(PROJECT_DIRECTORY, 'dev/.data'),
    host: '0.0.0.0',
    port: PORTS.api,
  });
  const gateway = await startPreviewGateway({
    apiUrl: backend.url,
    relayUrl: backend.relay.url,
    bundlerUrl: `http://127.0.0.1:${PORTS.previewBundler}`,
    port: PORTS.preview,
  });
  const bundlers = startBundlers(lanAddress, backend.url);
  printAddresses(lanAddress);

  // concurrently handles SIGINT and SIGTERM, and has already printed the cause of a failure.
  await bundlers.result.catch(() => (process.exitCode = 1));
  await Promise.all([gateway.stop(), backend.stop()]);
}

main();
