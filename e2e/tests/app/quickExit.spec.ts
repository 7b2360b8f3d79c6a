import { expect, test } from '../../support/fixtures';

function getButton(scope, name) {
  return scope.getByRole('button', { name });
}

async function openReportForm(app) {
  await getButton(app, 'Support & GBV').click();
  await getButton(app, 'Report a matter').click();
  await getButton(app, 'Violence at home').click();
}

test('acceptance check 11: Quick exit shows Home, and Back does not return', async ({ app }) => {
  await getButton(app, 'Support & GBV').click();
  await expect(app.getByText('You are not alone.')).toBeVisible();

  await getButton(app, 'Quick exit').click();

  await expect(getButton(app, 'Send a tip-off')).toBeVisible();
  // Every screen in the history stays mounted, so Back has nothing to return to.
  await expect(app.getByText('You are not alone.')).not.toBeAttached();
  await expect(app.getByLabel('Back', { exact: true })).not.toBeAttached();
});

test('Quick exit from a sheet over the report form discards the typed text', async ({ app }) => {
  const description = app.getByRole('textbox', { name: 'What happened?' });
  await openReportForm(app);
  await description.fill('He took my phone and locked the door last night.');
  await getButton(app, 'Type of crime, Family violence').click();

  await getButton(app.getByRole('dialog'), 'Quick exit').click();

  await openReportForm(app);
  await expect(description).toHaveValue('');
});
