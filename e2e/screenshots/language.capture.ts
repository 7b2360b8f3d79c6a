import { expect, test } from '../support/fixtures';

test('the language picker', async ({ app, t, capture }) => {
  await app.getByRole('button', { name: t('home:openMenu') }).click();
  await app.getByRole('button', { name: t('home:drawer.items.Language') }).click();
  await expect(app.getByText(t('language:notice.message'))).toBeVisible();
  await capture('language');
});
