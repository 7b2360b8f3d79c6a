import { expect, test } from '../../support/fixtures';
import { denyLocation, grantLocation } from '../../support/location';

function openFinder(app) {
  return app.getByRole('button', { name: 'Stations' }).click();
}

test('acceptance 6: the first station is the nearest, with its distance', async ({ app }) => {
  await grantLocation(app);

  await openFinder(app);

  await expect(app.getByTestId('station-row').first()).toHaveText(/^Marshalltown.*0\.8 km$/);
});

test('acceptance 7: with location denied the list is alphabetical, under a banner', async ({
  app,
}) => {
  await denyLocation(app);

  await openFinder(app);

  await expect(app.getByText('allow location for Qapha in Settings')).toBeVisible();
  await expect(app.getByTestId('station-row')).toContainText([
    /^Arcadia/,
    /^Bendor/,
    /^Berea Support Room/,
    /^Braamfontein/,
    /^Gardens/,
  ]);
  await expect(app.getByText(/ km$/)).toHaveCount(0);
});

test('the server’s search ignores case and accents', async ({ app }) => {
  await openFinder(app);
  const searchResponse = app.waitForResponse('**/stations?q=MOREGLANS');

  await app.getByRole('searchbox').fill('MOREGLANS');

  expect((await (await searchResponse).json()).items).toHaveLength(1);
  await expect(app.getByTestId('station-row')).toHaveText([/^Môreglans/]);
});

test('a marker scrolls the list to its station', async ({ app }) => {
  await grantLocation(app);
  await openFinder(app);

  await app.getByTestId('map').getByLabel('Braamfontein').click();

  await expect(app.getByRole('button', { name: 'Call Braamfontein' })).toBeInViewport();
  await expect(app.getByTestId('station-row').first()).not.toBeInViewport();
});

test('dragging the handle expands the sheet', async ({ app }) => {
  await grantLocation(app);
  await openFinder(app);
  const handle = app.getByRole('button', { name: 'Nearest to you' });
  const { y } = await handle.boundingBox();
  const session = await app.context().newCDPSession(app);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x: 195, y: y + 20 }]);
  for (const offset of [0, 20, 100, 250]) await sendTouch('touchMove', [{ x: 195, y: y - offset }]);
  await sendTouch('touchEnd', []);

  await expect(handle).toHaveAttribute('aria-expanded', 'true');
});
