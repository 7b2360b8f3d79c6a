import { expect, test } from './support/fixtures';
import { getRow, openRecord, sendReply } from './support/inbox';
import { createComplaint, createTipOff } from './support/records';

test('the audit log shows who viewed, revealed and replied, without any text', async ({
  backend,
  openConsole,
}) => {
  const complaint = await createComplaint(backend);
  const investigator = await openConsole('investigator');
  const { name } = await (await investigator.request.get('/staff/sessions/current')).json();
  await openRecord(investigator, complaint);
  await investigator.getByRole('button', { name: 'Reveal details' }).click();
  await expect(investigator.getByText('Lindiwe Dlamini')).toBeVisible();
  await sendReply(investigator, 'We are looking into it.');
  const admin = await openConsole('admin');

  await admin.getByRole('link', { name: 'Audit log' }).click();
  await admin.getByRole('searchbox', { name: 'Search reference or name' }).fill(complaint.ref);

  const rows = admin.locator('tbody').getByRole('row').filter({ hasNotText: 'Saw in a list' });
  await expect(rows).toHaveText(
    ['Sent reply', 'Revealed reporter', 'Viewed record'].map(
      (action) => new RegExp(name + action + complaint.ref),
    ),
  );
  await expect(admin.getByRole('table')).not.toContainText(/Lindiwe|stolen phone|looking into/);
  await admin.getByLabel('Action').selectOption('Revealed reporter');
  await expect(rows).toHaveCount(1);
});

test('an admin sets a retention period after a preview, and removes it', async ({
  openConsole,
}) => {
  const page = await openConsole('admin');
  await page.getByRole('link', { name: 'Retention' }).click();
  await expect(page.getByText('No period is set, so nothing is deleted.')).toBeVisible();

  await page.getByLabel('Days to keep a closed record').fill('365');
  await page.getByRole('button', { name: 'Review change' }).click();
  await expect(page.getByText('No record is due for deletion yet.')).toBeVisible();
  await page.getByRole('button', { name: 'Set period' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByText('Records are deleted 365 days after they are closed.')).toBeVisible();
  await page.getByRole('button', { name: 'Stop deleting' }).click();
  await expect(page.getByText('No period is set, so nothing is deleted.')).toBeVisible();
});

test('a retention period cannot be confirmed until its deletion count has loaded', async ({
  openConsole,
}) => {
  const page = await openConsole('admin');
  await page.getByRole('link', { name: 'Retention' }).click();
  await page.route('**/retention/preview*', (route) => route.abort());
  await page.getByLabel('Days to keep a closed record').fill('30');
  await page.getByRole('button', { name: 'Review change' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await expect(page.getByRole('button', { name: 'Set period' })).toBeDisabled();

  // No record on a fresh server is a day old, so the counts are stubbed.
  await page.route('**/retention/preview*', (route) =>
    route.fulfill({ json: { deleteCount: 1200, legalHoldCount: 1 } }),
  );
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('dialog')).toContainText(
    '1,200 records will be deleted within the hour. Legal hold keeps 1 older record.',
  );
  await expect(page.getByRole('button', { name: 'Set period' })).toBeEnabled();
});

test('an admin puts a record on legal hold', async ({ backend, openConsole }) => {
  const tipOff = await createTipOff(backend);
  const page = await openConsole('admin');
  await openRecord(page, tipOff);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Put on legal hold' }).click();
  await page.getByRole('button', { name: 'Put on legal hold' }).click();

  await expect(getRow(page, tipOff)).toContainText('Legal hold');
});
