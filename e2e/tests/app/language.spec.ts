import { expect, test } from '../../support/fixtures';

test('the language chosen in the picker applies immediately and after a restart', async ({
  app,
}) => {
  await app.getByRole('button', { name: 'Open menu' }).click();
  await app.getByRole('button', { name: 'Language' }).click();
  await expect(app.getByText(/model-translated.+not yet reviewed by a speaker/)).toBeVisible();

  await app.getByRole('radio', { name: 'isiZulu' }).click();
  await app.getByRole('button', { name: 'Emuva' }).click();
  await expect(app.getByRole('button', { name: 'Thumela umkhondo' })).toBeVisible();

  await app.reload();
  await app.getByRole('button', { name: 'Usizo ne-GBV' }).click();
  await expect(app.getByText('Usengozini manje? Shayela 10111')).toBeVisible();
});

test.describe('on a phone that is set to isiXhosa', () => {
  test.use({ locale: 'xh-ZA' });

  test('the app follows the device language, also when it changes', async ({ app }) => {
    await expect(app.getByRole('button', { name: 'Izikhululo' })).toBeVisible();

    await app.evaluate(() => {
      Object.defineProperty(navigator, 'languages', { value: ['af-ZA'] });
      dispatchEvent(new Event('languagechange'));
    });

    await expect(app.getByRole('button', { name: 'Stasies' })).toBeVisible();
  });
});
