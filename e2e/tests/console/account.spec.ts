import { TEST_LOGINS } from '@qapha/dev';

import {
  enrolTotp,
  expectSignedIn,
  signInAsNewMember,
  signOut,
  submitPasswordChange,
  submitSignIn,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { openRecord } from './support/inbox';
import { createTipOff } from './support/records';

/** Enrols a new account and signs in again, up to the step that asks for the code. */
async function reachCodeStep(page, backend) {
  const member = await signInAsNewMember(page, backend, 'operator');
  await page.getByRole('link', { name: member.name }).click();
  await page.getByRole('button', { name: 'Set up two-step sign-in' }).click();
  const enrolment = await enrolTotp(page);
  await page.getByRole('button', { name: 'I have saved these codes' }).click();
  await signOut(page);
  await submitSignIn(page, member);
  return { member, ...enrolment };
}

async function submitCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a wrong password is refused', async ({ openConsole }) => {
  const page = await openConsole();

  await submitSignIn(page, { ...TEST_LOGINS.publisher, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is not right.');
});

test('after enrolment, sign-in needs a valid TOTP code', async ({ backend, openConsole }) => {
  const page = await openConsole();
  const { totp } = await reachCodeStep(page, backend);

  await submitCode(page, totp.generate({ timestamp: 0 }));
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  // Enrolment has used the code of the current time step.
  await submitCode(page, totp.generate({ timestamp: Date.now() + 30_000 }));

  await expectSignedIn(page);
});

test('a recovery code works once', async ({ backend, openConsole }) => {
  const page = await openConsole();
  const { member, recoveryCodes } = await reachCodeStep(page, backend);
  await submitCode(page, recoveryCodes[0]);
  await signOut(page);

  await submitSignIn(page, member);
  await submitCode(page, recoveryCodes[0]);

  await expect(page.getByRole('alert')).toContainText('it has been used already');
});

test('staff change their own password by giving the current one', async ({
  backend,
  openConsole,
}) => {
  const page = await openConsole();
  const member = await signInAsNewMember(page, backend, 'publisher');
  await page.getByRole('link', { name: member.name }).click();

  await submitPasswordChange(page, 'not the password', 'another long password');
  await expect(page.getByText('This password is not right.')).toBeVisible();
  await submitPasswordChange(page, member.password, 'another long password');
  await expect(page.getByLabel('Current password')).toHaveValue('');
  await signOut(page);
  await submitSignIn(page, { ...member, password: 'another long password' });

  await expectSignedIn(page);
});

test('Back shows no record after sign-out', async ({ backend, openConsole }) => {
  const page = await openConsole('operator');
  const tipOff = await createTipOff(backend);
  await openRecord(page, tipOff);
  await page.goto('/console/overview');
  await signOut(page);

  await page.goBack();

  await expect(page).toHaveURL(tipOff.consolePath);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.content()).not.toContain(tipOff.ref);
});
