import { signInStaff } from '@qapha/dev';

import { expect, test } from './support/fixtures';
import {
  expectOpenRecord,
  getRow,
  getRows,
  getThread,
  openRecord,
  submitSearch,
} from './support/inbox';
import { changeRecord, createTipOff, createUniqueWord } from './support/records';

test('a new tip-off appears without a reload', async ({ backend, openConsole }) => {
  const page = await openConsole('operator');
  await expect(getRows(page).first()).toBeVisible();

  const tipOff = await createTipOff(backend);

  await expect(getRows(page).first()).toContainText(tipOff.ref);
});

test('an update appears in the open thread and stays unread until marked', async ({
  backend,
  openConsole,
}) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('operator');
  await openRecord(page, tipOff);

  await tipOff.sendUpdate('The plate ends in GP.');

  await expect(getThread(page)).toContainText('The plate ends in GP.');
  await expect(getRow(page, tipOff)).toContainText('New update');
  await page.getByRole('button', { name: 'Mark as read' }).click();
  await expect(getRow(page, tipOff)).not.toContainText('New update');
});

test('opening a record removes it from New updates', async ({ backend, openConsole }) => {
  const tipOff = await createTipOff(backend);
  await tipOff.sendUpdate('They came back last night.');
  const page = await openConsole('operator');

  await page.getByRole('button', { name: 'New updates' }).click();
  await getRow(page, tipOff).click();

  await expect(getThread(page)).toContainText('They came back last night.');
  await expect(getRow(page, tipOff)).toBeHidden();
});

test('filters narrow a search and are restored from the address', async ({
  backend,
  openConsole,
}) => {
  const word = createUniqueWord();
  const description = `Something is stored in the yard marked ${word}.`;
  const urgentFirearms = await createTipOff(backend, { description, category: 'firearms' });
  await createTipOff(backend, { description, category: 'firearms' });
  await createTipOff(backend, { description, category: 'fraud' });
  await changeRecord(await signInStaff(backend.url, 'operator'), urgentFirearms, 'priority', {
    priority: 'urgent',
  });
  const page = await openConsole('operator');

  await page.getByRole('searchbox').fill(word);
  await expect(getRows(page)).toHaveCount(3);
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByLabel('Category').selectOption('Firearms');
  await expect(getRows(page)).toHaveCount(2);
  await page.getByLabel('Priority').selectOption('Urgent');
  await page.reload();
  await submitSearch(page, word);

  await expect(getRows(page)).toHaveText([new RegExp(urgentFirearms.ref)]);
  await expect(page.getByLabel('Category')).toHaveValue('firearms');
});

test('search text enters neither the browser history nor its storage', async ({
  backend,
  openConsole,
}) => {
  const word = createUniqueWord();
  const tipOff = await createTipOff(backend, { description: `The dealer is known as ${word}.` });
  const page = await openConsole('operator');

  await submitSearch(page, word);
  await getRow(page, tipOff).click();

  await expectOpenRecord(page, tipOff);
  await expect(getRows(page)).toHaveCount(1);
  const browserState = await page.evaluate(() =>
    JSON.stringify([
      navigation.entries().map(({ url }) => url),
      history.state,
      localStorage,
      sessionStorage,
    ]),
  );
  expect(browserState).not.toContain(word);
});

test('the status filter shows only records with that status', async ({ backend, openConsole }) => {
  const received = await createTipOff(backend);
  const underReview = await createTipOff(backend);
  await changeRecord(await signInStaff(backend.url, 'operator'), underReview, 'status', {
    status: 'UnderReview',
  });
  const page = await openConsole('operator');

  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByLabel('Status').selectOption('Under review');

  await expect(getRow(page, underReview)).toBeVisible();
  await expect(getRow(page, received)).toBeHidden();
});

test('a claim moves a record from Unassigned to Mine', async ({ backend, openConsole }) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('operator');
  await page.getByRole('button', { name: 'Unassigned' }).click();
  await getRow(page, tipOff).click();

  await page.getByRole('button', { name: 'Claim' }).click();

  await expect(getRow(page, tipOff)).toBeHidden();
  await page.getByRole('button', { name: 'Mine' }).click();
  await expect(getRow(page, tipOff)).toBeVisible();
});

test('a date filter excludes later records until it is cleared', async ({
  backend,
  openConsole,
}) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('operator');

  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');

  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search and filters' }).click();
  await expect(getRow(page, tipOff)).toBeVisible();
});

test('search finds a closed record by its reference in lower case', async ({
  backend,
  openConsole,
}) => {
  const tipOff = await createTipOff(backend);
  await changeRecord(await signInStaff(backend.url, 'operator'), tipOff, 'status', {
    status: 'Closed',
    closeReason: 'other',
  });
  const page = await openConsole('operator');

  await page.getByRole('searchbox').fill(tipOff.ref.toLowerCase());

  await expect(getRows(page)).toHaveText([new RegExp(tipOff.ref)]);
});

test('Load more appends the next page', async ({ backend, openConsole }) => {
  const word = createUniqueWord();
  const description = `One of many reports marked ${word}.`;
  const oldest = await createTipOff(backend, { description });
  for (let index = 0; index < 50; index++) await createTipOff(backend, { description });
  const page = await openConsole('operator');
  await submitSearch(page, word);
  await expect(getRows(page)).toHaveCount(50);

  await page.getByRole('button', { name: 'Load more' }).click();

  await expect(getRows(page)).toHaveCount(51);
  await expect(getRows(page).last()).toContainText(oldest.ref);
});

test('a lost connection is reported and the list catches up afterwards', async ({
  backend,
  openConsole,
}) => {
  const page = await openConsole('operator');
  await expect(getRows(page).first()).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('No connection to the server')).toBeVisible();
  const tipOff = await createTipOff(backend);
  await page.context().setOffline(false);

  await expect(getRow(page, tipOff)).toBeVisible();
  await expect(page.getByText('No connection to the server')).toBeHidden();
});
