import { expect } from '../../support/fixtures';
import { test } from './support/Phone';

async function openReportForm(phone) {
  await phone.getButton('home:tiles.Support').click();
  await phone.getButton('support:report.title').click();
  await phone.getButton('support:reportSheet.familyViolence').click();
}

test('acceptance 11: Quick exit shows Home, and Back does not return', async ({ phone }) => {
  const supportHeadline = phone.page.getByText('You are not alone.');
  await phone.getButton('home:tiles.Support').click();
  await expect(supportHeadline).toBeVisible();

  await phone.getButton('actions.quickExit').click();

  await expect(phone.getButton('home:tipOff.title')).toBeVisible();
  // Every screen in the history stays mounted, so Back has nothing to return to.
  await expect(supportHeadline).not.toBeAttached();
  await expect(phone.page.getByLabel('Back', { exact: true })).not.toBeAttached();
});

test('Quick exit from a sheet over the report form discards the typed text', async ({ phone }) => {
  const description = phone.page.getByRole('textbox', { name: 'What happened?' });
  await openReportForm(phone);
  await description.fill('He took my phone and locked the door last night.');
  await phone.getButton('tipOff:category.label').click();

  await phone.page.getByRole('dialog').getByRole('button', { name: 'Quick exit' }).click();

  await openReportForm(phone);
  await expect(description).toHaveValue('');
});
