import type { Station, UploadedPhoto } from '@qapha/api-types';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Backend } from './backend';
import { createPhotoForm, type HttpClient, signInCitizen, signInStaff } from './httpClient';
import { SAMPLE_ALERTS, SAMPLE_SOCIAL_CHANNELS } from './sampleData/content';
import { drawPortrait, drawStreetScene } from './sampleData/images';
import { SAMPLE_PEOPLE } from './sampleData/people';
import { SAMPLE_STATIONS_CSV } from './sampleData/stations';
import { SAMPLE_STATISTICS_CSV } from './sampleData/statistics';
import { SAMPLE_COMPLAINTS, SAMPLE_TIP_OFFS } from './sampleData/submissions';
import { TEST_LOGINS, type TestRole } from './testLogins';

const DAY_MS = 24 * 60 * 60 * 1000;

const STAFF_NAMES: Record<TestRole, string> = {
  admin: 'Ayanda Nkosi',
  operator: 'Lerato Molefe',
  investigator: 'Imraan Adams',
  publisher: 'Priya Naidoo',
};

/** Loads the sample data as an operator would: through the command line and the API. */
export async function seedDatabase(backend: Backend) {
  for (const [role, { email, password }] of Object.entries(TEST_LOGINS)) {
    backend.runCommand(
      [
        'staff',
        'create',
        '--email',
        email,
        '--role',
        role,
        '--name',
        STAFF_NAMES[role as TestRole],
      ],
      password,
    );
  }
  importCsv(backend, 'stations', SAMPLE_STATIONS_CSV);
  importCsv(backend, 'stats', SAMPLE_STATISTICS_CSV, [
    '--source=Sample figures',
    '--published-at=2026-09-01',
  ]);

  const publisher = await signInStaff(backend.url, 'publisher');
  const { items: stations } = await publisher.fetchJson<{ items: Station[] }>('GET', '/stations');
  await publishPeople(publisher, stations);
  await publishContent(publisher);
  await sendSubmissions(await signInCitizen(backend.url), stations);
}

function importCsv(backend: Backend, kind: string, csv: string, options: string[] = []) {
  const filePath = path.join(backend.dataDirectory, `${kind}.csv`);
  writeFileSync(filePath, csv);
  backend.runCommand(['import', kind, filePath, ...options]);
}

function formatPastDate(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

function uploadImage(publisher: HttpClient, jpeg: Buffer) {
  return publisher.fetchJson<{ imageId: string }>('POST', '/staff/images', createPhotoForm(jpeg));
}

async function publishPeople(publisher: HttpClient, stations: Station[]) {
  for (const [index, { stationName, portrait, ...person }] of SAMPLE_PEOPLE.entries()) {
    const station = stations.find(({ name }) => name === stationName);
    await publisher.fetchJson('POST', '/staff/people', {
      ...person,
      ...(await uploadImage(publisher, await drawPortrait(portrait))),
      stationId: station?.id,
      province: station?.province,
      dateReported: formatPastDate(3 * (index + 1)),
    });
  }
}

async function publishContent(publisher: HttpClient) {
  for (const { hasImage, ...alert } of SAMPLE_ALERTS) {
    const image = hasImage ? await uploadImage(publisher, await drawStreetScene()) : {};
    await publisher.fetchJson('POST', '/staff/alerts', { ...alert, ...image, notify: false });
  }
  for (const channel of SAMPLE_SOCIAL_CHANNELS) {
    await publisher.fetchJson('POST', '/staff/social', channel);
  }
}

async function sendSubmissions(citizen: HttpClient, stations: Station[]) {
  for (const { hasPhoto, ...tipOff } of SAMPLE_TIP_OFFS) {
    const photoIds = [];
    if (hasPhoto) {
      const form = createPhotoForm(await drawStreetScene());
      photoIds.push((await citizen.fetchJson<UploadedPhoto>('POST', '/media', form)).photoId);
    }
    await citizen.fetchJson('POST', '/tipoffs', { ...tipOff, id: randomUUID(), photoIds });
  }
  for (const [index, complaint] of SAMPLE_COMPLAINTS.entries()) {
    await citizen.fetchJson('POST', '/complaints', {
      ...complaint,
      id: randomUUID(),
      stationId: stations[index]?.id,
      incidentDate: formatPastDate(index + 2),
    });
  }
}
