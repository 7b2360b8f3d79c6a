import type { Locator } from '@playwright/test';
import type { InboxPage, StaffSubmission } from '@qapha/api-types';
import { createHttpClient, signInStaff } from '@qapha/dev';

import { chooseOption, expectOption, getRow, getThread, sendReply } from '../console/support/inbox';
import { createTipOff, createUniqueWord } from '../console/support/records';
import { expect, Phone, test, TIP_OFF_DESCRIPTION } from './support/Phone';

const REPLY = 'Thank you. Did you see any part of the number plate?';

test('acceptance 1: an anonymous tip-off gets a ref and PIN and stores no name or phone', async ({
  phone,
  backend,
}) => {
  await phone.startTipOff('Drugs are sold at the old mill');

  const receipt = await phone.submitForm();

  expect(receipt).toMatchObject({
    ref: expect.stringMatching(/^TP\w{6}$/),
    pin: expect.stringMatching(/^\d{6}$/),
  });
  await phone.getButton('submissions:receipt.openList').click();
  await expect(phone.getRow(receipt)).toContainText('Received');
  const staff = await signInStaff(backend.url, 'operator');
  const record = await staff.fetchJson<StaffSubmission>('GET', `/staff/submissions/${receipt.id}`);
  expect(record).toMatchObject({ anonymous: true, hasReporterDetails: false });
  expect(record.description).toHaveLength(30);
});

test('acceptance 2: a 10-character description is blocked with a length message', async ({
  phone,
  app,
}) => {
  await phone.startTipOff('Ten chars.');

  await phone.getButton('tipOff:sendAnonymously').click();

  await expect(app.getByRole('alert')).toHaveText('Write at least 20 characters.');
  await expect(phone.getInput('submissions:form.description')).toHaveValue('Ten chars.');
});

test('acceptance 3: an offline tip-off waits, then creates exactly one record', async ({
  phone,
  app,
  backend,
}) => {
  const uniqueWord = createUniqueWord();
  await phone.startTipOff(`Sent in airplane mode: ${uniqueWord}`);
  await app.context().setOffline(true);
  await phone.getButton('tipOff:sendAnonymously').click();
  await expect(app.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();

  await app.context().setOffline(false);

  await expect(app.getByRole('heading', { name: 'Tip-off received' })).toBeVisible();
  const staff = await signInStaff(backend.url, 'operator');
  const inbox = await staff.fetchJson<InboxPage>(
    'GET',
    `/staff/submissions?kind=tip&q=${uniqueWord}`,
  );
  expect(inbox.items).toHaveLength(1);
});

test('acceptance 4: a reply and a status set in the console show in the detail', async ({
  phone,
  app,
  openConsole,
}) => {
  await phone.startTipOff();
  const receipt = await phone.submitForm();
  const staff = await openConsole('operator');
  await getRow(staff, receipt).click();
  await sendReply(staff, REPLY);
  await chooseOption(staff, 'Status', 'Under review');
  await expectOption(staff, 'Status', 'Under review');

  await phone.openDetailFromReceipt(receipt);

  await expect(app.getByText(REPLY)).toBeVisible();
  await expect(app.getByRole('img', { name: 'Under review, Today' })).toBeVisible();
});

test('acceptance 5: the ref and PIN bring a submission back after a reinstall', async ({
  phone,
  openApp,
  t,
}) => {
  await phone.startTipOff();
  const receipt = await phone.submitForm();
  const reinstalled = new Phone(await openApp(), t);
  await reinstalled.openRecover();

  await reinstalled.submitRecovery(receipt);

  await expect(reinstalled.page.getByText(TIP_OFF_DESCRIPTION)).toBeVisible();
  await phone.openDetailFromReceipt(receipt);
  await expect(phone.getText('submissions:detail.detachedTitle')).toBeVisible();
});

test('acceptance 5: after five wrong PINs the next try is refused for an hour', async ({
  phone,
  app,
  backend,
}) => {
  const { ref, pin } = await createTipOff(backend);
  await phone.openRecover();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await phone.submitRecovery({ ref, pin: pin === '000000' ? '111111' : '000000' });
    await expect(app.getByRole('alert')).toContainText('do not match');
  }

  await phone.submitRecovery({ ref, pin });

  await expect(app.getByRole('alert')).toContainText('Try again in 60 minutes');
});

test('acceptance 10: a complaint is blocked without a phone number and created with one', async ({
  phone,
}) => {
  await phone.getButton('home:tiles.ComplaintForm').click();
  await phone.fillComplaint();
  await phone.getButton('complaint:send').click();
  await expect(phone.getText('submissions:form.phoneRequired')).toBeVisible();

  await phone.getInput('submissions:form.phone').fill('082 123 4567');

  expect((await phone.submitForm('complaint:send')).ref).toMatch(/^CP\w{6}$/);
});

test('acceptance 12: Delete my data clears local records and the server profile', async ({
  phone,
  app,
  backend,
}) => {
  await phone.startTipOff();
  await phone.submitForm();
  await app.reload();
  await phone.getButton('home:openMenu').click();
  await phone.getButton('home:drawer.items.Profile').click();
  const profileResponse = app.waitForResponse(/\/profile$/);
  await phone.toggleSwitch('profile:notifications.master');
  const authorization = await (await profileResponse).request().headerValue('authorization');
  const device = createHttpClient(backend.url, { authorization: authorization! });
  const getProfileStatus = async () => (await device.sendRequest('GET', '/profile')).status;
  expect(await getProfileStatus()).toBe(200);

  await phone.getButton('submissions:deleteData.action').click();
  await phone.getButton('submissions:deleteData.confirm').click();

  await expect.poll(getProfileStatus).toBe(404);
  await phone.getButton('submissions:title').click();
  await expect(phone.getText('submissions:list.emptyTitle')).toBeVisible();
});

test('a tip-off with a photo is answered in the console, and the reply shows in the app', async ({
  phone,
  app,
  openConsole,
}) => {
  await phone.startTipOff();
  await phone.addLibraryPhoto();
  const receipt = await phone.submitForm();

  const staff = await openConsole('operator');
  await getRow(staff, receipt).click();
  await expectLoadedPhoto(getThread(staff));
  await sendReply(staff, REPLY);

  await phone.getButton('submissions:receipt.openList').click();
  await expect(phone.getRow(receipt)).toContainText('1 new reply');
  await phone.getRow(receipt).click();
  await expect(app.getByText(REPLY)).toBeVisible();
});

test('staff see the photo of an update sent after a recovery', async ({
  phone,
  app,
  backend,
  openConsole,
}) => {
  const record = await createTipOff(backend);
  await phone.openRecover();
  await phone.submitRecovery(record);
  await phone.addLibraryPhoto('submissions:photos.add');

  await phone.sendUpdate('This is the bakkie.');

  await expect(app.getByText('· Sent')).toBeVisible();
  const staff = await openConsole('operator');
  await getRow(staff, record).click();
  await expectLoadedPhoto(getThread(staff));
});

test('a recovered photo is downloaded when the user opens it', async ({ phone, app, backend }) => {
  await phone.openRecover();
  await phone.submitRecovery(await createTipOff(backend, { photoCount: 1 }));

  await phone.getButton('submissions:photos.label', { position: 1 }).click();

  await expectLoadedPhoto(app.getByRole('dialog'));
});

async function expectLoadedPhoto(container: Locator) {
  const image = container.locator('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}
