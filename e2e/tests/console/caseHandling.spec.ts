import { expect, test } from './support/fixtures';
import {
  addNote,
  chooseOption,
  expectOpenRecord,
  expectOption,
  getDetails,
  getReplyBox,
  getRow,
  getRows,
  getThread,
  openRecord,
  sendReply,
  submitSearch,
} from './support/inbox';
import { createComplaint, createTipOff, createUniqueWord } from './support/records';

test('the citizen receives a reply but not an internal note', async ({ backend, openConsole }) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('operator');
  await openRecord(page, tipOff);

  await sendReply(page, 'Did you see the number plate?');
  await addNote(page, 'Same rank as last week.');

  await expect(getThread(page)).toContainText('Internal note · staff only');
  const { messages } = await tipOff.fetchAsCitizen();
  expect(messages.map(({ body }) => body)).toEqual(['Did you see the number plate?']);
});

test('a note being typed does not move into the reply box', async ({ backend, openConsole }) => {
  const page = await openConsole('operator');
  await openRecord(page, await createTipOff(backend));

  await page.getByRole('button', { name: 'Internal note' }).click();
  await page.getByRole('textbox', { name: 'Internal note' }).fill('The caller may be a neighbour.');
  await page.getByRole('button', { name: 'Reply to citizen' }).click();

  await expect(getReplyBox(page)).toHaveValue('');
});

test('an investigator answers a complaint and changes its status', async ({
  backend,
  openConsole,
}) => {
  const complaint = await createComplaint(backend);
  const page = await openConsole('investigator');
  await page.getByRole('link', { name: 'Complaints' }).click();
  await getRow(page, complaint).click();

  await sendReply(page, 'We have asked the station commander for a report.');
  await chooseOption(page, 'Status', 'Investigating');

  await expectOption(page, 'Status', 'Investigating');
  expect(await complaint.fetchAsCitizen()).toMatchObject({
    status: 'Investigating',
    messages: [{ body: 'We have asked the station commander for a report.' }],
  });
});

test('a record is closed with a reason and reopened', async ({ backend, openConsole }) => {
  const page = await openConsole('operator');
  await openRecord(page, await createTipOff(backend));

  await chooseOption(page, 'Status', 'Closed');
  await page.getByRole('radio', { name: 'Unfounded' }).check();
  await page.getByRole('button', { name: 'Close record' }).click();

  await expect(getDetails(page)).toContainText('Unfounded');
  await expect(page.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  await page.getByRole('button', { name: 'Reopen' }).click();
  await expectOption(page, 'Status', 'Under review');
});

test('a duplicate and its original link to each other', async ({ backend, openConsole }) => {
  const original = await createTipOff(backend);
  const duplicate = await createTipOff(backend);
  const page = await openConsole('operator');
  await openRecord(page, duplicate);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Link as a duplicate' }).click();
  await page.getByLabel('Reference of the original').fill(original.ref.toLowerCase());
  await page.getByRole('button', { name: 'Link', exact: true }).click();
  await getDetails(page).getByRole('link', { name: original.ref }).click();

  await expectOpenRecord(page, original);
  await expect(getDetails(page).getByRole('link', { name: duplicate.ref })).toBeVisible();
});

test('bulk spam closure skips a record that changed after it was selected', async ({
  backend,
  openConsole,
}) => {
  const word = createUniqueWord();
  const description = `Buy cheap airtime today with code ${word}.`;
  const records = await Promise.all([1, 2, 3].map(() => createTipOff(backend, { description })));
  const page = await openConsole('operator');
  await submitSearch(page, word);
  await page.getByRole('button', { name: /^Open/ }).click();
  await expect(getRows(page)).toHaveCount(3);

  await page.getByLabel(`Select ${records[0].ref}`).check();
  await page.getByRole('button', { name: 'Select all' }).click();
  await records[2].sendUpdate('Sorry, wrong text. My neighbour is in danger.');
  await page.getByRole('button', { name: 'Close as spam' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close as spam' }).click();

  await expect(page.getByRole('alert')).toContainText(`not closed: ${records[2].ref}`);
  await expect(getRows(page)).toHaveText([new RegExp(records[2].ref)]);
});

test('reporter details are masked until revealed, and again on the next visit', async ({
  backend,
  openConsole,
}) => {
  const other = await createComplaint(backend);
  const complaint = await createComplaint(backend);
  const page = await openConsole('investigator');
  await openRecord(page, complaint);
  expect(await page.content()).not.toMatch(/Lindiwe|821234567/);

  await page.getByRole('button', { name: 'Reveal details' }).click();
  await expect(getDetails(page)).toContainText(/Lindiwe Dlamini.*\+27821234567/);

  await getRow(page, other).click();
  await expectOpenRecord(page, other);
  await getRow(page, complaint).click();
  await expectOpenRecord(page, complaint);
  await expect(getDetails(page)).not.toContainText('Lindiwe');
});

test('a saved template fills the reply box', async ({ backend, openConsole }) => {
  const title = `Plate ${createUniqueWord()}`;
  const page = await openConsole('operator');
  await page.getByRole('link', { name: 'Reply templates' }).click();
  await page.getByRole('button', { name: 'Add template' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('textbox', { name: 'Reply' }).fill('Did you see the number plate?');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('cell', { name: title, exact: true })).toBeVisible();

  await openRecord(page, await createTipOff(backend));
  await page.getByRole('button', { name: 'Use a template' }).click();
  await page.getByRole('menuitem', { name: title }).click();

  await expect(getReplyBox(page)).toHaveValue('Did you see the number plate?');
  await expect(getReplyBox(page)).toBeFocused();
});
