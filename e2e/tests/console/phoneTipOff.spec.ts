import { signInCitizen, TEST_LOGINS } from '@qapha/dev';

import { submitSignIn } from './support/accounts';
import { expect, test as base } from './support/fixtures';
import { expectOpenRecord } from './support/inbox';

const DESCRIPTION = 'The caller says that cattle are loaded at the silo on Thursdays.';

const test = base.extend({
  page: async ({ openConsole }, provide) => {
    const page = await openConsole('operator');
    await page.getByRole('button', { name: 'Phone tip-off' }).click();
    await page.getByLabel('What happened').fill(DESCRIPTION);
    await page.getByLabel('Category').selectOption('Stock theft');
    await provide(page);
  },
});

test('the caller can recover a phone tip-off with the reference and PIN', async ({
  backend,
  page,
}) => {
  const readCode = (name) => page.getByRole('group', { name }).locator('code').innerText();
  await page.getByRole('button', { name: 'Save and get PIN' }).click();
  const receipt = { ref: await readCode('Reference'), pin: await readCode('Private PIN') };
  await page.getByRole('button', { name: 'The caller has both' }).click();
  await expectOpenRecord(page, receipt);

  const caller = await signInCitizen(backend.url);

  expect(await caller.fetchJson('POST', '/recover', receipt)).toMatchObject({
    description: DESCRIPTION,
    category: 'stockTheft',
    anonymous: true,
  });
});

test('an invalid phone number is marked and the text is kept', async ({ page }) => {
  await page.getByRole('switch', { name: 'The caller stays anonymous' }).press('Space');
  await page.getByLabel('Caller’s name').fill('Sipho Khumalo');
  await page.getByLabel('Caller’s phone').fill('12');

  await page.getByRole('button', { name: 'Save and get PIN' }).click();

  await expect(page.getByLabel('Caller’s phone')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByLabel('What happened')).toHaveValue(DESCRIPTION);
});

test('an operator is told that a corruption tip-off goes to another role', async ({ page }) => {
  await page.getByLabel('Category').selectOption('Corruption');

  await page.getByRole('button', { name: 'Save and get PIN' }).click();

  await expect(page.getByText('it will not appear in your inbox')).toBeVisible();
});

test('Escape asks before it discards the text', async ({ page }) => {
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('What happened')).toHaveValue(DESCRIPTION);
});

test('a partly typed date is not saved as no date', async ({ page }) => {
  await page.getByLabel('When').pressSequentially('12');

  await page.getByRole('button', { name: 'Save and get PIN' }).click();

  await expect(page.getByLabel('When')).toBeFocused();
});

test('the caller’s words survive the end of the session', async ({ page }) => {
  await page.getByLabel('Suspect').fill('Drives a red truck.');

  await page.request.delete('/staff/sessions/current');
  await submitSignIn(page, TEST_LOGINS.operator);
  await page.getByRole('button', { name: 'Phone tip-off' }).click();

  await expect(page.getByLabel('What happened')).toHaveValue(DESCRIPTION);
  await expect(page.getByLabel('Suspect')).toHaveValue('Drives a red truck.');
});
