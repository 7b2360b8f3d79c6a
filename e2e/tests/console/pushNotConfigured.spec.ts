import { clickButton, confirmDialog, fillMessage } from './support/content';
import { expect, test } from './support/fixtures';

test.use({ serverEnvironment: { PUSH_RELAY_URL: '' } });

test('without a relay the console says so and still publishes', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: 'New alert' }).click();
  await expect(page.getByText('Push is not configured')).toBeVisible();

  await fillMessage(page, 'Road closed');
  await clickButton(page, 'Publish');
  await confirmDialog(page, 'Publish');

  await expect(page.getByRole('region', { name: 'Notification' })).toContainText(
    'Push is not configured',
  );
});
