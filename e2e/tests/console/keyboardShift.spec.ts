import { signInStaff, TEST_LOGINS } from '@qapha/dev';

import { expect, test } from './support/fixtures';
import {
  expectOpenRecord,
  expectOption,
  getReplyBox,
  getRow,
  getRows,
  getThread,
  openRecord,
} from './support/inbox';
import { suspendRequests } from './support/network';
import { createTipOff, createUniqueWord } from './support/records';

test('an operator works a shift by keyboard alone', async ({ backend, openConsole }) => {
  const word = createUniqueWord();
  const description = `A report for the shift marked ${word}.`;
  const spam = await createTipOff(backend, { description });
  const unfounded = await createTipOff(backend, { description });
  const serious = await createTipOff(backend, { description });
  const staff = await signInStaff(backend.url, 'operator');
  await staff.fetchJson('POST', '/staff/reply-templates', { title: word, body: 'Thank you.' });
  const page = await openConsole();
  const { keyboard } = page;
  const expectFocus = (role, name) => expect(page.getByRole(role, { name })).toBeFocused();

  await test.step('sign in and search', async () => {
    await expectFocus('textbox', 'E-mail');
    await keyboard.type(TEST_LOGINS.operator.email);
    await keyboard.press('Tab');
    await keyboard.type(`${TEST_LOGINS.operator.password}\n`);
    await expect(getRows(page).first()).toBeVisible();
    await keyboard.type(`/${word}\n`);
    await expect(getRows(page)).toHaveCount(3);
    await keyboard.press('v');
    await expect(page.getByRole('button', { name: /^Open/, pressed: true })).toBeVisible();
    await expect(getRows(page)).toHaveCount(3);
  });

  await test.step('claim the first record and raise its priority', async () => {
    await keyboard.press('j');
    await expectOpenRecord(page, serious);
    await keyboard.press('c');
    await keyboard.press('p');
    await expectFocus('menuitemradio', 'Normal');
    await keyboard.press('ArrowUp');
    await keyboard.press('Enter');
    await expectOption(page, 'Assigned to', 'You');
    await expectOption(page, 'Priority', 'High');
  });

  await test.step('reply from a template and add a note', async () => {
    await keyboard.press('t');
    await expect(page.getByRole('menuitem').first()).toBeFocused();
    await keyboard.type(word);
    await expectFocus('menuitem', word);
    await keyboard.press('Enter');
    await expect(getReplyBox(page)).toBeFocused();
    await keyboard.type(' Please stay away.');
    await keyboard.press('Control+Enter');
    await expect(getReplyBox(page)).not.toBeFocused();
    await keyboard.type('nCheck with the rank marshal.');
    await keyboard.press('Control+Enter');
    await expect(getThread(page)).toContainText('Check with the rank marshal.');
    await expect(page.getByRole('textbox', { name: 'Internal note' })).not.toBeFocused();
  });

  await test.step('close the second record', async () => {
    await keyboard.press('j');
    await expectOpenRecord(page, unfounded);
    await keyboard.press('e');
    await expectFocus('radio', 'Acted on');
    await keyboard.press('ArrowDown');
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');
    await expect(getRows(page)).toHaveCount(2);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('close the third record as spam', async () => {
    await keyboard.press('j');
    await expectOpenRecord(page, spam);
    await keyboard.type('x!');
    await expectFocus('button', 'Cancel');
    await keyboard.press('Tab');
    await keyboard.press('Enter');
    await expect(getRows(page)).toHaveCount(1);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('refer the first record', async () => {
    await keyboard.press('k');
    await expectOpenRecord(page, serious);
    await keyboard.press('f');
    await expect(page.getByLabel('Refer to')).toBeFocused();
    await keyboard.type('Organised Crime Unit\n');
    await expectFocus('button', 'Print');
  });

  const fetchRecord = ({ id }) => staff.fetchJson('GET', `/staff/submissions/${id}`);
  expect(await serious.fetchAsCitizen()).toMatchObject({
    status: 'Referred',
    messages: [{ body: 'Thank you. Please stay away.' }],
  });
  expect(await fetchRecord(unfounded)).toMatchObject({ closeReason: 'unfounded' });
  expect(await fetchRecord(spam)).toMatchObject({ closeReason: 'spam' });
});

test('single-key shortcuts can be turned off in the help sheet', async ({
  backend,
  openConsole,
}) => {
  const page = await openConsole('operator');
  await openRecord(page, await createTipOff(backend));

  await page.keyboard.press('?');
  await page.getByRole('switch', { name: 'Use single-key shortcuts' }).press('Space');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('r');

  await expect(getReplyBox(page)).not.toBeFocused();
});

test('a reply typed while its record loads runs no shortcut', async ({ backend, openConsole }) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('operator');
  const resumeRequests = await suspendRequests(page, `**/staff/submissions/${tipOff.id}`);
  await expect(getRow(page, tipOff)).toBeVisible();

  await page.keyboard.type('jrThank you, ');
  resumeRequests();
  await expectOpenRecord(page, tipOff);
  await page.keyboard.type('we will check.');

  await expect(getReplyBox(page)).toHaveValue('Thank you, we will check.');
});

test('a note begun while a reply is being sent keeps the focus', async ({
  backend,
  openConsole,
}) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('operator');
  await openRecord(page, tipOff);
  const resumeRequests = await suspendRequests(page, '**/replies');
  await page.keyboard.type('rThank you.');
  await page.keyboard.press('Control+Enter');

  await page.getByRole('button', { name: 'Internal note' }).click();
  resumeRequests();

  await expect(getRow(page, tipOff)).not.toContainText('Draft');
  await expect(page.getByRole('textbox', { name: 'Internal note' })).toBeFocused();
});
