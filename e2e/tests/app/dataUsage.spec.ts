import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../../support/fixtures';

// Any override gives this file a server of its own, which keeps these stations out of other tests.
test.use({ serverEnvironment: { STAFF_TOTP_REQUIRED: 'false' } });

const STATION_COUNT = 1150;

/** A row that compresses about as well as one of the national directory. */
function formatStationRow(index) {
  const hash = createHash('sha256').update(String(index)).digest();
  const name = `Station ${hash.toString('hex', 0, 6)}`;
  const address = `${hash[6]} ${hash.toString('hex', 7, 13)} Street ${name}`;
  const position = [-26 - hash.readUInt16BE(14) / 1e5, 28 + hash.readUInt16BE(16) / 1e5];
  const phones = [18, 22].map((offset) => `011${2_000_000 + (hash.readUInt32BE(offset) % 7e6)}`);
  return [
    name,
    'GP',
    address,
    ...position.map((value) => value.toFixed(5)),
    phones.join(';'),
  ].join();
}

/** Launches the app, and returns the bytes of its first `requestCount` API requests and responses. */
async function measureLaunch(app, previewUrl, requestCount) {
  const requests = [];
  app.on('requestfinished', (request) => {
    if (request.url().includes('/api/')) requests.push(request);
  });
  await app.goto(previewUrl);
  await expect.poll(() => requests.length).toBe(requestCount);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.flatMap(Object.values).reduce((sum, size) => sum + Math.max(size, 0), 0);
}

test('a first sync transfers at most 150 KB, and a repeat 5 KB', async ({
  backend,
  page,
  previewUrl,
}) => {
  const filePath = path.join(backend.dataDirectory, 'directory.csv');
  const rows = Array.from({ length: STATION_COUNT }, (_, index) => formatStationRow(index));
  writeFileSync(filePath, ['name,province,address,latitude,longitude,phones', ...rows].join('\n'));
  backend.runCommand(['import', 'stations', filePath]);

  const firstByteCount = await measureLaunch(page, previewUrl, 10);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('publicSync'));
  const repeatByteCount = await measureLaunch(page, previewUrl, 4);

  expect(firstByteCount).toBeLessThanOrEqual(150_000);
  expect(repeatByteCount).toBeLessThanOrEqual(5_000);
});
