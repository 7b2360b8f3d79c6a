import { startBackend } from '@qapha/dev';

import { findFreePort } from '../../../dev/src/httpService';
import { expectAccessible } from './support/accessibility';
import {
  createStaffMember,
  enrolTotp,
  expectSignedIn,
  NEW_PASSWORD,
  submitPasswordChange,
  submitSignIn,
} from './support/accounts';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  // The test logins have no TOTP, so a second server on the same database requires it.
  totpRequiredUrl: async ({ backend }, provide) => {
    const server = await startBackend({
      dataDirectory: backend.dataDirectory,
      host: '127.0.0.1',
      port: await findFreePort(),
      environment: { STAFF_TOTP_REQUIRED: 'true' },
    });
    await provide(`${server.url}/console/`);
    await server.stop();
  },
});

test('the first sign-in requires enrolment by QR code before any page opens', async ({
  backend,
  openConsole,
  totpRequiredUrl,
}) => {
  const member = await createStaffMember(backend, 'operator');
  const page = await openConsole();
  await page.goto(totpRequiredUrl);

  await submitSignIn(page, member);
  await submitPasswordChange(page, member.password, NEW_PASSWORD);

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
  await expectAccessible(page);
  await enrolTotp(page);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'I have saved these codes' }).click();
  await expectSignedIn(page);
});
