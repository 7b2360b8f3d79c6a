import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, t }) => {
  await app.getByRole('button', { name: t('home:openMenu') }).click();
  await app.getByRole('button', { name: t('home:drawer.items.Profile') }).click();
  await expect(app.getByRole('switch').first()).toBeVisible();
});

test('profile', async ({ app, t, capture }) => {
  await capture('profile-new');

  await app.getByRole('button', { name: t('profile:details.edit') }).click();
  await app.getByRole('textbox', { name: t('profile:details.name') }).fill('Thandi Sample');
  await app.getByRole('textbox', { name: t('profile:details.phone') }).fill('082 555');
  await app.getByRole('button', { name: t('actions.save') }).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('profile-invalid');

  await app.getByRole('textbox', { name: t('profile:details.phone') }).fill('082 555 0199');
  await app.getByRole('button', { name: t('actions.save') }).click();
  await app.getByRole('switch').first().click();
  await expect(app.getByRole('switch').last()).toBeChecked();
  await capture('profile');
  await app.getByText(t('submissions:deleteData.action')).scrollIntoViewIfNeeded();
  await capture('profile-end');
});

test('notification permission denied', async ({ app, t, capture }) => {
  await app.evaluate(() => localStorage.setItem('permission.push', 'denied'));
  await app.getByRole('switch').first().click();
  await expect(app.getByText(t('profile:permissionDenied.title'))).toBeVisible();
  await capture('profile-denied');
});

test('change made offline, then with full storage', async ({ app, t, capture }) => {
  await app.context().setOffline(true);
  await app.getByRole('button', { name: t('profile:province.title') }).click();
  await expect(app.getByRole('radiogroup')).toBeVisible();
  await capture('profile-province');
  await app.getByRole('radio', { name: t('provinces.GP') }).click();
  await expect(app.getByText(t('profile:pending.message'))).toBeVisible();
  await capture('profile-offline');

  await app.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota exceeded');
    };
  });
  await app.getByRole('button', { name: t('profile:province.title') }).click();
  await app.getByRole('radio', { name: t('provinces.LP') }).click();
  await expect(app.getByText(t('profile:saveFailed'))).toBeInViewport({ ratio: 1 });
  // Waits for the toast's entrance animation to end.
  await app.getByRole('status').hover();
  await capture('profile-save-failed');
});
