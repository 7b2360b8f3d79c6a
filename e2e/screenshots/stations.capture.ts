import { expect, test } from '../support/fixtures';
import { denyLocation, grantLocation } from '../support/location';

async function openFinder(app, t) {
  await app.getByRole('button', { name: t('home:tiles.StationFinder'), exact: true }).click();
  await expect(app.getByTestId('station-row').first()).toBeVisible();
}

test('finder and detail', async ({ app, t, capture }) => {
  await grantLocation(app);
  await openFinder(app, t);
  await expect(app.getByText(t('stations:sheet.nearest'))).toBeVisible();
  await capture('stations-nearest');

  await app.getByTestId('station-row').first().click();
  await expect(app.getByRole('heading', { name: 'Marshalltown' })).toBeVisible();
  await capture('stations-detail');
  await app.getByText(t('stations:share.contactCard')).evaluate((row) => row.scrollIntoView());
  await capture('stations-detail-end');
  await app.getByRole('button', { name: t('actions.back') }).click();

  await app.getByRole('searchbox').fill('cape town');
  await expect(app.getByText(t('stations:sheet.matches', { count: 2 }))).toBeVisible();
  await capture('stations-search');
  await app.getByRole('searchbox').fill('atlantis');
  await expect(app.getByText(t('stations:empty.title'))).toBeVisible();
  await capture('stations-no-matches');
});

test('location prompt and slow fix', async ({ app, t, capture }) => {
  await openFinder(app, t);
  await capture('stations-permission');

  await app.getByRole('button', { name: t('actions.back') }).click();
  await grantLocation(app);
  await app.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await openFinder(app, t);
  await capture('stations-locating');
});

test('location denied', async ({ app, t, capture }) => {
  await denyLocation(app);
  await openFinder(app, t);
  await capture('stations-denied');
});

test('location switched off', async ({ app, t, capture }) => {
  await grantLocation(app);
  await app.context().setGeolocation(null);
  await openFinder(app, t);
  await expect(app.getByText(t('stations:location.servicesDisabled.title'))).toBeVisible();
  await capture('stations-location-off');
});
