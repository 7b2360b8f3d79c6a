import type { StaffSubmission } from '@qapha/api-types';
import { signInCitizen, signInStaff } from '@qapha/dev';
import { randomUUID } from 'node:crypto';

import { expect, test } from '../tests/app/support/Phone';
import { changeRecord, createComplaint, createTipOff } from '../tests/console/support/records';

test('my submissions, recovery and the thread', async ({ phone, app, backend, capture, t }) => {
  const [tipOff, complaint] = [await createTipOff(backend), await createComplaint(backend)];
  const staff = await signInStaff(backend.url, 'operator');
  await changeRecord(staff, tipOff, 'status', { status: 'UnderReview' });

  await phone.getButton('submissions:title').click();
  await expect(phone.getText('submissions:list.emptyTitle')).toBeVisible();
  await capture('submissions-empty');
  await phone.getButton('submissions:recover.title').click();
  await capture('recover');
  await phone.submitRecovery({ ref: complaint.ref, pin: tipOff.pin });
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('recover-wrong-pin');
  const lockout = {
    status: 429,
    headers: { 'retry-after': '3600' },
    json: { code: 'recoveryLocked' },
  };
  await app.route('**/recover', (route) => route.fulfill(lockout), { times: 1 });
  await phone.submitRecovery(complaint);
  await expect(phone.getText('submissions:recover.locked', { count: 60 })).toBeInViewport();
  await capture('recover-locked');
  await phone.submitRecovery(complaint);
  await expect(phone.getText('complaint:date.label')).toBeVisible();
  await app.reload();
  await phone.openRecover();
  await phone.submitRecovery(tipOff);
  await expect(phone.getText('submissions:detail.noMessages')).toBeVisible();
  await capture('thread-no-replies');
  await phone.getButton('submissions:detail.sendUpdate').click();
  await expect(phone.getText('submissions:detail.updateRequired')).toBeVisible();
  await capture('thread-invalid');

  const path = `/staff/submissions/${tipOff.id}`;
  const { version } = await staff.fetchJson<StaffSubmission>('GET', path);
  const body = 'Thank you. Did you see any part of the number plate? Please do not go closer.';
  await staff.fetchJson('POST', `${path}/replies`, { id: randomUUID(), version, body });
  await app.reload();
  await phone.startTipOff();
  await phone.getButton('actions.back').click();
  await phone
    .getText('submissions:newReplies', { count: 1 })
    .evaluate((badge) => badge.scrollIntoView());
  await capture('submissions-home-card');
  await phone.getButton('submissions:title').click();
  await expect(phone.getText('submissions:statuses.draft')).toBeVisible();
  await capture('submissions');

  await phone.getRow(tipOff).click();
  await phone.sendUpdate('It ends in GP and the left tail light is broken.');
  await expect(app.getByText(`· ${t('submissions:detail.sent')}`)).toBeVisible();
  await capture('thread');
  await phone.getButton('submissions:detail.menu').click();
  await capture('thread-menu');
  await phone.getButton('submissions:detail.remove').click();
  await capture('thread-remove-dialog');
  await phone.getButton('submissions:detail.showCredentials').click();
  await capture('thread-credentials');
  await phone.getButton('actions.close').click();

  await phone.addLibraryPhoto('submissions:photos.add');
  await capture('thread-composing');
  await app.context().setOffline(true);
  await phone.sendUpdate('This is where it parks.');
  await expect(phone.getButton('submissions:pending.discard')).toBeVisible();
  await capture('thread-offline');
  await phone.getButton('actions.back').click();
  await expect(phone.getRow(tipOff)).toBeVisible();
  await capture('submissions-offline');
  await phone.getRow(tipOff).click();

  await changeRecord(staff, tipOff, 'status', { status: 'Closed', closeReason: 'actioned' });
  await app.context().setOffline(false);
  await expect(phone.getText('submissions:detail.closed')).toBeVisible();
  await expect(phone.getText('submissions:statuses.notSent')).toBeVisible();
  await capture('thread-closed');

  const otherPhone = await signInCitizen(backend.url);
  await otherPhone.fetchJson('POST', '/recover', { ref: complaint.ref, pin: complaint.pin });
  await phone.getButton('actions.back').click();
  await phone.getRow(complaint).click();
  await expect(phone.getText('submissions:detail.detachedTitle')).toBeVisible();
  await capture('thread-recovered-elsewhere');
});

test('passcode', async ({ phone, app, capture }) => {
  async function enterDigits(digits: string) {
    for (const name of digits) await app.getByRole('button', { name, exact: true }).click();
  }

  await phone.getButton('submissions:title').click();
  await phone.getButton('passcode:title').click();
  await capture('passcode-off');
  await phone.getButton('passcode:set').click();
  await enterDigits('246');
  await capture('passcode-choose');
  await enterDigits('810246810');
  await expect(phone.getText('passcode:onTitle')).toBeVisible();
  await capture('passcode-on');

  await app.reload();
  await phone.getButton('submissions:title').click();
  await expect(phone.getText('passcode:unlockTitle')).toBeVisible();
  await capture('passcode-locked');
  await enterDigits('111111'.repeat(5));
  await expect(phone.getText('passcode:blocked')).toBeVisible();
  await capture('passcode-blocked');
  await phone.getButton('passcode:forgot').click();
  await capture('passcode-reset-dialog');
});

test('unreadable storage', async ({ phone, app, capture }) => {
  await app.addInitScript(() => localStorage.setItem('privateFormatVersion', 'unknown'));
  await app.reload();
  await phone.getButton('submissions:title').click();
  await expect(phone.getText('submissions:storage.title')).toBeVisible();
  await capture('submissions-storage-error');
});
