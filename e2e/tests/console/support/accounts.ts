import { expect, type Page } from '@playwright/test';
import type { StaffRole, TemporaryLogin } from '@qapha/api-types';
import { type Backend, signInStaff } from '@qapha/dev';
import { TOTP } from 'otpauth';

import { createUniqueWord } from './records';

export const NEW_PASSWORD = 'correct horse battery';

export async function createStaffMember(
  backend: Backend,
  role: StaffRole,
  name = `Thandi ${createUniqueWord()}`,
) {
  const admin = await signInStaff(backend.url, 'admin');
  const email = `${name.toLowerCase().replace(' ', '.')}@qapha.test`;
  const login = await admin.fetchJson<TemporaryLogin>('POST', '/staff/members', {
    email,
    name,
    role,
  });
  return { name, email, password: login.temporaryPassword };
}

export async function submitSignIn(
  page: Page,
  login: { email: string; password: string },
): Promise<void> {
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitPasswordChange(
  page: Page,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password', { exact: true }).fill(newPassword);
  await page.getByLabel('Repeat new password').fill(newPassword);
  await page.getByRole('button', { name: 'Change password' }).click();
}

export async function expectSignedIn(page: Page): Promise<void> {
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('/console/');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

/** Creates an account and completes its first sign-in on `page`, which shows the sign-in form. */
export async function signInAsNewMember(page: Page, backend: Backend, role: StaffRole) {
  const member = await createStaffMember(backend, role);
  await submitSignIn(page, member);
  await submitPasswordChange(page, member.password, NEW_PASSWORD);
  await expectSignedIn(page);
  return { ...member, password: NEW_PASSWORD };
}

/** Completes the enrolment form on `page`, as a person with an authenticator app would. */
export async function enrolTotp(page: Page) {
  const key = await page.locator('code').innerText();
  const totp = new TOTP({ secret: key.replaceAll(' ', '') });
  await page.getByLabel('6-digit code').fill(totp.generate());
  await page.getByRole('button', { name: 'Turn on two-step sign-in' }).click();
  const codeItems = page.getByRole('list', { name: 'Recovery codes' }).getByRole('listitem');
  await expect(codeItems).toHaveCount(10);
  return { totp, recoveryCodes: await codeItems.allInnerTexts() };
}
