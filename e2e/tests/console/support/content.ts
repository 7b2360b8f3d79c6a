import { expect, type Page } from '@playwright/test';
import type {
  Alert,
  AlertInput,
  PersonInput,
  ProfileInput,
  StaffAlert,
  StaffPerson,
  Station,
  UploadedImage,
} from '@qapha/api-types';
import {
  type Backend,
  createPhotoForm,
  drawPortrait,
  signInCitizen,
  signInStaff,
} from '@qapha/dev';

import { createUniqueWord } from './records';

export function drawTestPortrait(): Promise<Buffer> {
  return drawPortrait({
    background: '#E0E7FD',
    skin: '#8D5A3B',
    hair: '#1F2937',
    hairShape: 'short',
    shirt: '#047857',
  });
}

export async function createAlert(backend: Backend, fields: Partial<AlertInput> = {}) {
  const publisher = await signInStaff(backend.url, 'publisher');
  return publisher.fetchJson<StaffAlert>('POST', '/staff/alerts', {
    module: 'alert',
    type: 'general',
    title: `Road closed ${createUniqueWord()}`,
    body: 'The N1 is closed at Midrand.',
    notify: false,
    ...fields,
  });
}

export async function editAlert(backend: Backend, alert: StaffAlert, changes: Partial<AlertInput>) {
  const admin = await signInStaff(backend.url, 'admin');
  await admin.fetchJson('PUT', `/staff/alerts/${alert.id}`, {
    ...alert,
    notify: false,
    ...changes,
  });
}

export async function createPerson(backend: Backend, fields: Partial<PersonInput> = {}) {
  const publisher = await signInStaff(backend.url, 'publisher');
  const photo = createPhotoForm(await drawTestPortrait());
  const { imageId } = await publisher.fetchJson<UploadedImage>('POST', '/staff/images', photo);
  const [station] = await fetchPublicList<Station>(backend, '/stations');
  return publisher.fetchJson<StaffPerson>('POST', '/staff/people', {
    kind: 'wanted',
    name: `Sample ${createUniqueWord()}`,
    ageOrDescription: '34, scar above the left eye, often wears a green jacket',
    imageId,
    dateReported: '2025-01-05',
    stationId: station!.id,
    caseNumber: 'CAS 77/01/2025',
    province: station!.province,
    ...fields,
  });
}

/** Saves a profile with notifications on, and returns its push token. */
export async function createSubscriber(backend: Backend, fields: Partial<ProfileInput>) {
  const citizen = await signInCitizen(backend.url);
  const pushToken = createUniqueWord();
  await citizen.fetchJson('PUT', '/profile', {
    notificationsOn: true,
    pushToken,
    pushPlatform: 'ios',
    ...fields,
  });
  return pushToken;
}

export async function fetchPublicList<Item = Alert>(
  backend: Backend,
  path: string,
): Promise<Item[]> {
  const response = await fetch(backend.url + path);
  return (await response.json()).items;
}

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function getPreview(page: Page) {
  return page.getByRole('region', { name: 'Phone preview' });
}

export async function fillMessage(page: Page, title: string, body = 'Use another route.') {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Text', { exact: true }).fill(body);
}

export async function choosePicture(page: Page, buffer: Buffer): Promise<void> {
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'picture', mimeType: 'image/png', buffer });
}

export async function fillPerson(page: Page, name: string, stationName: string, photo: Buffer) {
  await page.getByLabel('Name (if known)').fill(name);
  await page.getByLabel('Age and description').fill('16, blue school blazer, braids');
  await choosePicture(page, photo);
  await expect(page.getByRole('button', { name: 'Replace picture' })).toBeEnabled();
  await page.getByRole('combobox', { name: 'Investigating station' }).fill(stationName);
  await page.getByRole('option', { name: stationName }).first().click();
  await page.getByLabel('Case number').fill('CAS 41/01/2025');
}
