import { expect, test } from './support/fixtures';
import { getReplyBox, getThread, openRecord } from './support/inbox';
import { createTipOff } from './support/records';

const THREAD_PAGE_SIZE = 1000;
const BATCH_SIZE = 50;

let tipOff;

test.beforeAll(async ({ backend }) => {
  tipOff = await createTipOff(backend);
  await tipOff.sendUpdate('The first update.');
  for (let count = 0; count < THREAD_PAGE_SIZE; count += BATCH_SIZE) {
    await Promise.all(Array.from({ length: BATCH_SIZE }, () => tipOff.sendUpdate('Any news?')));
  }
});

test('messages before the newest 1,000 are shown on request', async ({ openConsole }) => {
  const page = await openConsole('operator');
  await openRecord(page, tipOff);
  await expect(getThread(page)).not.toContainText('The first update.');

  await page.getByText(/Show \d earlier message/).click();

  await expect(page.getByRole('dialog')).toContainText('The first update.');
});

test('an update during typing is reported although the thread shown does not grow', async ({
  openConsole,
}) => {
  const page = await openConsole('operator');
  await openRecord(page, tipOff);
  await getReplyBox(page).fill('Nothing yet.');
  await tipOff.sendUpdate('They are here now.');
  await expect(getThread(page)).toContainText('They are here now.');

  await getReplyBox(page).press('Control+Enter');

  await expect(page.getByRole('alert')).toContainText('someone changed this record');
});
