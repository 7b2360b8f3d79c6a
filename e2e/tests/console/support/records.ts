import type {
  NewComplaint,
  NewTipOff,
  StaffSubmission,
  Submission,
  SubmissionReceipt,
  UploadedPhoto,
} from '@qapha/api-types';
import {
  type Backend,
  createPhotoForm,
  drawStreetScene,
  type HttpClient,
  signInCitizen,
} from '@qapha/dev';
import { randomUUID } from 'node:crypto';

export interface TestRecord extends SubmissionReceipt {
  consolePath: string;
  sendUpdate(body: string): Promise<unknown>;
  fetchAsCitizen(): Promise<Submission>;
}

/** Returns a word that occurs in no other record, with which a test finds only its own. */
export function createUniqueWord(): string {
  return `w${randomUUID().slice(0, 8)}0`;
}

export async function createTipOff(
  backend: Backend,
  { photoCount = 0, ...fields }: Partial<NewTipOff> & { photoCount?: number } = {},
): Promise<TestRecord> {
  const citizen = await signInCitizen(backend.url);
  const photoIds = [];
  for (let index = 0; index < photoCount; index++) {
    const form = createPhotoForm(await drawStreetScene());
    photoIds.push((await citizen.fetchJson<UploadedPhoto>('POST', '/media', form)).photoId);
  }
  const receipt = await citizen.fetchJson<SubmissionReceipt>('POST', '/tipoffs', {
    id: randomUUID(),
    anonymous: true,
    category: 'drugs',
    description:
      'A white bakkie stops behind the taxi rank most evenings around eight and hands out small packets.',
    photoIds,
    ...fields,
  });
  return toTestRecord(citizen, receipt, 'tip-offs');
}

export async function createComplaint(
  backend: Backend,
  fields: Partial<NewComplaint> = {},
): Promise<TestRecord> {
  const citizen = await signInCitizen(backend.url);
  const stations = await citizen.fetchJson<{ items: { id: string }[] }>(
    'GET',
    '/complaint-stations',
  );
  const receipt = await citizen.fetchJson<SubmissionReceipt>('POST', '/complaints', {
    id: randomUUID(),
    stationId: stations.items[0]!.id,
    incidentDate: '2025-03-14',
    type: 'refusedService',
    description: 'The officer at the front desk refused to open a case about my stolen phone.',
    name: 'Lindiwe Dlamini',
    phone: '082 123 4567',
    ...fields,
  });
  return toTestRecord(citizen, receipt, 'complaints');
}

/** Sends `change` to `/staff/submissions/{id}/{resource}` with the record's current version. */
export async function changeRecord(
  staff: HttpClient,
  record: TestRecord,
  resource: string,
  change: object,
): Promise<void> {
  const path = `/staff/submissions/${record.id}`;
  const { version } = await staff.fetchJson<StaffSubmission>('GET', path);
  await staff.fetchJson('PUT', `${path}/${resource}`, { version, ...change });
}

function toTestRecord(
  citizen: HttpClient,
  receipt: SubmissionReceipt,
  section: string,
): TestRecord {
  const path = `/submissions/${receipt.id}`;
  return {
    ...receipt,
    consolePath: `/console/${section}/${receipt.id}`,
    sendUpdate: (body) => citizen.fetchJson('POST', `${path}/messages`, { id: randomUUID(), body }),
    fetchAsCitizen: () => citizen.fetchJson('GET', path),
  };
}
