import { signInAsNewMember } from './support/accounts';
import { expect, test as base } from './support/fixtures';
import {
  chooseOption,
  expectOption,
  getReplyBox,
  getThread,
  openRecord,
  sendReply,
} from './support/inbox';
import { createTipOff } from './support/records';

const test = base.extend({
  tipOff: async ({ backend }, provide) => provide(await createTipOff(backend)),
  firstOperator: async ({ openConsole, tipOff }, provide) => {
    const page = await openConsole('operator');
    await openRecord(page, tipOff);
    await provide(page);
  },
  secondOperator: async ({ backend, openConsole, tipOff }, provide) => {
    const page = await openConsole();
    await signInAsNewMember(page, backend, 'operator');
    await openRecord(page, tipOff);
    await provide(page);
  },
});

/** Runs `action` after `page` has issued a request to `urlPattern` and before the server gets it. */
function runBeforeRequest(page, urlPattern, action) {
  return page.route(urlPattern, (route) => action().then(() => route.continue()), { times: 1 });
}

test('the second of two simultaneous replies is refused and its text is kept', async ({
  tipOff,
  firstOperator,
  secondOperator,
}) => {
  await runBeforeRequest(secondOperator, '**/replies', () =>
    sendReply(firstOperator, 'First reply'),
  );

  await getReplyBox(secondOperator).fill('Second reply');
  await secondOperator.getByRole('button', { name: 'Send reply' }).click();

  await expect(secondOperator.getByRole('alert')).toContainText('someone changed this record');
  await expect(getThread(secondOperator)).toContainText('First reply');
  await expect(getReplyBox(secondOperator)).toHaveValue('Second reply');
  await secondOperator.getByRole('button', { name: 'Send reply' }).click();
  await expect(getThread(firstOperator)).toContainText('Second reply');
  expect((await tipOff.fetchAsCitizen()).messages).toHaveLength(2);
});

test('a reply is not sent unnoticed after a colleague replied during typing', async ({
  tipOff,
  firstOperator,
  secondOperator,
}) => {
  await getReplyBox(secondOperator).fill('Second reply');
  await sendReply(firstOperator, 'First reply');
  await expect(getThread(secondOperator)).toContainText('First reply');

  await secondOperator.getByRole('button', { name: 'Send reply' }).click();

  await expect(secondOperator.getByRole('alert')).toContainText('someone changed this record');
  await expect(getReplyBox(secondOperator)).toHaveValue('Second reply');
  expect((await tipOff.fetchAsCitizen()).messages).toHaveLength(1);
});

test('the second of two simultaneous claims is refused', async ({
  firstOperator,
  secondOperator,
}) => {
  await runBeforeRequest(secondOperator, '**/assignee', async () => {
    await firstOperator.getByRole('button', { name: 'Claim' }).click();
    await expectOption(firstOperator, 'Assigned to', 'You');
  });

  await secondOperator.getByRole('button', { name: 'Claim' }).click();

  await expect(secondOperator.getByRole('alert')).toContainText(
    'Someone else changed this record first',
  );
  await expect(secondOperator.getByRole('button', { name: 'Assigned to:' })).not.toHaveText(
    /You|Nobody/,
  );
});

test('a reply being typed is kept when a colleague closes the record', async ({
  firstOperator,
  secondOperator,
}) => {
  await getReplyBox(secondOperator).fill('Half a reply');

  await chooseOption(firstOperator, 'Status', 'Closed');
  await firstOperator.getByRole('button', { name: 'Close record' }).click();

  await expect(secondOperator.getByText('Closed. Reopen it to reply.')).toBeVisible();
  await expect(getReplyBox(secondOperator)).toHaveValue('Half a reply');
});

test('closing is refused once if the citizen wrote while the dialog was open', async ({
  tipOff,
  firstOperator,
}) => {
  await chooseOption(firstOperator, 'Status', 'Closed');
  await tipOff.sendUpdate('They are here now.');
  await expect(getThread(firstOperator)).toContainText('They are here now.');

  await firstOperator.getByRole('button', { name: 'Close record' }).click();

  await expect(firstOperator.getByRole('alert')).toContainText(
    'Someone else changed this record first',
  );
  await firstOperator.getByRole('button', { name: 'Close record' }).click();
  await expectOption(firstOperator, 'Status', 'Closed');
});
