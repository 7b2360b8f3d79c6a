import { TEST_LOGINS } from '@qapha/dev';

import { expectAccessible } from './support/accessibility';
import { enrolTotp, expectSignedIn, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';

test.use({ serverEnvironment: { STAFF_TOTP_REQUIRED: 'true' } });

test('the first sign-in requires enrolment by QR code before any page opens', async ({
  openConsole,
}) => {
  const page = await openConsole();

  await submitSignIn(page, TEST_LOGINS.operator);

  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
  await expectAccessible(page);
  await enrolTotp(page);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'I have saved these codes' }).click();
  await expectSignedIn(page);
});
