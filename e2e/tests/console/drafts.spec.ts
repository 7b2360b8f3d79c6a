import { TEST_LOGINS } from '@qapha/dev';

import { expectSignedIn, signOut, submitSignIn } from './support/accounts';
import { expect, test as base } from './support/fixtures';
import { addNote, expectOpenRecord, getReplyBox, getRow, openRecord } from './support/inbox';
import { suspendRequests } from './support/network';
import { createTipOff } from './support/records';

const DRAFT = 'Did you see the number plate?';

const test = base.extend({
  tipOff: async ({ backend }, provide) => provide(await createTipOff(backend)),
  page: async ({ openConsole, tipOff }, provide) => {
    const page = await openConsole('operator');
    await openRecord(page, tipOff);
    await getReplyBox(page).fill(DRAFT);
    await provide(page);
  },
});

test('an unsent reply survives moving to another record', async ({ backend, page, tipOff }) => {
  const other = await createTipOff(backend);

  await getRow(page, other).click();
  await expectOpenRecord(page, other);
  await expect(getReplyBox(page)).toHaveValue('');
  await expect(getRow(page, tipOff)).toContainText('Draft');
  await getRow(page, tipOff).click();

  await expect(getReplyBox(page)).toHaveValue(DRAFT);
});

test('after the session ends, signing in returns to the record and its unsent reply', async ({
  page,
}) => {
  await page.request.delete('/staff/sessions/current');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitSignIn(page, TEST_LOGINS.operator);

  await expect(getReplyBox(page)).toHaveValue(DRAFT);
});

test('an unsent reply is kept for its author and hidden from the next person', async ({
  page,
  tipOff,
}) => {
  const switchAccount = async (login) => {
    await signOut(page);
    await submitSignIn(page, login);
    await expectSignedIn(page);
    await openRecord(page, tipOff);
  };

  await switchAccount(TEST_LOGINS.admin);
  await expect(getReplyBox(page)).toHaveValue('');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('number plate');

  await switchAccount(TEST_LOGINS.operator);
  await expect(getReplyBox(page)).toHaveValue(DRAFT);
});

test('a reply whose response was lost is posted once when sent again', async ({ page, tipOff }) => {
  await page.route('**/replies', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expect(getReplyBox(page)).toHaveValue(DRAFT);
  await page.getByRole('button', { name: 'Send reply' }).click();

  await expect(getReplyBox(page)).toHaveValue('');
  expect((await tipOff.fetchAsCitizen()).messages).toHaveLength(1);
});

test('a reply of 1,001 characters is refused and kept', async ({ page }) => {
  await getReplyBox(page).fill('a'.repeat(1001));

  await page.getByRole('button', { name: 'Send reply' }).click();

  await expect(page.getByRole('alert')).toContainText('at most 1,000 characters');
  await expect(getReplyBox(page)).toHaveValue('a'.repeat(1001));
});

test('a double click sends one reply', async ({ page, tipOff }) => {
  await page.getByRole('button', { name: 'Send reply' }).dblclick();
  // Changes to a record are sent in sequence, so a second reply would precede this note.
  await addNote(page, 'Asked for the plate.');

  expect((await tipOff.fetchAsCitizen()).messages).toHaveLength(1);
});

test('a reply that fails after moving to another record is reported', async ({
  backend,
  page,
  tipOff,
}) => {
  const other = await createTipOff(backend);
  const abortRequests = await suspendRequests(page, '**/replies', (route) => route.abort());
  await page.getByRole('button', { name: 'Send reply' }).click();
  await getRow(page, other).click();
  await expectOpenRecord(page, other);

  abortRequests();

  await expect(page.getByRole('alert')).toContainText(
    `Your reply on ${tipOff.ref} may not have been sent`,
  );
  await expect(getRow(page, tipOff)).toContainText('Draft');
});

test('a slow reply reaches its own record after moving to another', async ({
  backend,
  page,
  tipOff,
}) => {
  const other = await createTipOff(backend);
  const resumeRequests = await suspendRequests(page, '**/replies');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await getRow(page, other).click();
  await expectOpenRecord(page, other);
  await getReplyBox(page).fill('Which street?');

  resumeRequests();

  await expect(getRow(page, tipOff)).not.toContainText('Draft');
  await expect(getReplyBox(page)).toHaveValue('Which street?');
  expect((await tipOff.fetchAsCitizen()).messages).toMatchObject([{ body: DRAFT }]);
  expect((await other.fetchAsCitizen()).messages).toEqual([]);
});

test('a record with an unfinished note reopens on that note', async ({ backend, page, tipOff }) => {
  const other = await createTipOff(backend);
  const noteBox = page.getByRole('textbox', { name: 'Internal note' });
  await getReplyBox(page).clear();
  await page.getByRole('button', { name: 'Internal note' }).click();
  await noteBox.fill('The caller may be');

  await getRow(page, other).click();
  await expectOpenRecord(page, other);
  await expect(getRow(page, tipOff)).toContainText('Draft');
  await getRow(page, tipOff).click();

  await expect(noteBox).toHaveValue('The caller may be');
});
