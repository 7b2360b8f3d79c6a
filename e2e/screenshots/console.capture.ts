import { expect, test } from '../support/fixtures';
import { getRows, getThread } from '../tests/console/support/inbox';
import { TOURS } from '../tests/console/support/tours';

for (const { name, role, visitStates } of TOURS) {
  test(name, async ({ backend, openConsole, capture }) => {
    const page = await openConsole(role);
    await visitStates({ page, backend, onState: capture });
  });
}

test('dark scheme and loading', async ({ openConsole, capture }) => {
  const page = await openConsole('admin');
  await page.emulateMedia({ colorScheme: 'dark' });
  await getRows(page).filter({ hasText: 'Under review' }).first().click();
  await expect(getThread(page)).toBeVisible();
  await capture('tip-off-dark');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.route(/\/staff\/submissions/, () => {});
  await page.reload();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(2);
  await capture('inbox-loading');
});
