import {
  clickButton,
  confirmDialog,
  createAlert,
  createSubscriber,
  editAlert,
  fetchPublicList,
  fillMessage,
  getPreview,
} from './support/content';
import { expect, test } from './support/fixtures';
import { createUniqueWord } from './support/records';

test('a double click on the confirmed send notifies each counted phone once', async ({
  backend,
  openConsole,
}) => {
  const pushToken = await createSubscriber(backend, { topics: ['mission'], province: 'NC' });
  const title = `Roadblock ${createUniqueWord()}`;
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: 'New alert' }).click();
  await page.getByLabel('Type').selectOption('Mission');
  await page.getByLabel('Province').selectOption('Northern Cape');
  await fillMessage(page, title);
  await clickButton(page, 'Publish');
  const reachText = await page.getByText('It will reach').innerText();

  await page.getByRole('button', { name: 'Publish and notify' }).dblclick();

  await expect(page.getByRole('region', { name: 'Notification' })).toContainText('Finished');
  const tokens = backend.relay.notifications
    .filter((notification) => notification.title === title)
    .flatMap((notification) => notification.tokens);
  expect(tokens.filter((token) => token === pushToken)).toHaveLength(1);
  expect(reachText).toContain(`reach ${tokens.length} phone`);
});

test('a retry after a lost response publishes once', async ({ backend, openConsole }) => {
  const title = `Roadblock ${createUniqueWord()}`;
  const page = await openConsole('publisher');
  await page.goto('/console/alerts/new');
  await fillMessage(page, title);
  await page.getByRole('switch', { name: 'Send a notification' }).uncheck();
  await page.route('/staff/alerts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'Publish');
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await clickButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Edit alert' })).toBeVisible();
  const alerts = await fetchPublicList(backend, '/alerts');
  expect(alerts.filter((alert) => alert.title === title)).toHaveLength(1);
});

test('an alert published without a notification can be sent later', async ({
  backend,
  openConsole,
}) => {
  await createSubscriber(backend, { topics: ['general'] });
  const alert = await createAlert(backend);
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: alert.title }).click();

  await clickButton(page, 'Send a notification');
  await confirmDialog(page, 'Send');

  await expect(page.getByRole('region', { name: 'Notification' })).toContainText('Finished');
  expect(backend.relay.notifications.map(({ title }) => title)).toContain(alert.title);
});

test('an edit stores the location, and the expiry in South African time', async ({
  backend,
  openConsole,
}) => {
  const { id } = await createAlert(backend);
  const page = await openConsole('publisher');
  await page.goto(`/console/alerts/${id}`);

  await page.getByLabel('Location').fill('-26.2041, 28.0473');
  await page.getByLabel('Expires').fill('2099-01-01T01:30');
  await clickButton(page, 'Save changes');

  await expect(page.getByText('Changes saved.')).toBeVisible();
  expect(await fetchPublicList(backend, '/alerts')).toContainEqual(
    expect.objectContaining({ id, lat: -26.2041, lng: 28.0473, expiresAt: '2098-12-31T23:30:00Z' }),
  );
});

test('a withdrawn alert leaves the public list', async ({ backend, openConsole }) => {
  const { id } = await createAlert(backend);
  const page = await openConsole('publisher');
  await page.goto(`/console/alerts/${id}`);

  await clickButton(page, 'Withdraw');
  await confirmDialog(page, 'Withdraw');

  await expect(page.getByRole('button', { name: 'Publish again' })).toBeVisible();
  expect(await fetchPublicList(backend, '/alerts')).not.toContainEqual(
    expect.objectContaining({ id }),
  );
});

test('the second of two editors is told and loses no text', async ({ backend, openConsole }) => {
  const alert = await createAlert(backend);
  const page = await openConsole('publisher');
  await page.goto(`/console/alerts/${alert.id}`);
  await page.getByLabel('Title').fill('My title');
  await editAlert(backend, alert, { title: 'Their title' });

  await clickButton(page, 'Save changes');
  await clickButton(page, 'Keep mine');
  await clickButton(page, 'Save changes');

  await expect(page.getByText('Changes saved.')).toBeVisible();
  expect(await fetchPublicList(backend, '/alerts')).toContainEqual(
    expect.objectContaining({ id: alert.id, title: 'My title' }),
  );
});

test('leaving with unsaved text asks first', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: 'New alert' }).click();
  await page.getByLabel('Title').fill('Unfinished');

  await page.getByRole('link', { name: 'Social channels' }).click();
  await confirmDialog(page, 'Cancel');

  await expect(page.getByLabel('Title')).toHaveValue('Unfinished');
});

test('an invalid form focuses its first invalid field', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: 'New alert' }).click();

  await clickButton(page, 'Publish');

  await expect(page.getByLabel('Title')).toBeFocused();
});

test('a partly typed expiry blocks publication', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.goto('/console/alerts/new');
  await page.getByLabel('Expires').pressSequentially('01');
  await fillMessage(page, 'Road closed');

  await clickButton(page, 'Publish');

  await expect(page.getByLabel('Expires')).toBeFocused();
});

test('a GBV page is previewed as text and published to its own module', async ({
  backend,
  openConsole,
}) => {
  const title = `<b>Shelters</b> ${createUniqueWord()}`;
  const page = await openConsole('publisher');
  await page.getByRole('link', { name: 'EHW and GBV pages' }).click();
  await clickButton(page, 'GBV support');
  await page.getByRole('link', { name: 'New page' }).click();
  await fillMessage(page, title);
  await expect(getPreview(page)).toContainText(title);

  await clickButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Edit page' })).toBeVisible();
  expect((await fetchPublicList(backend, '/alerts?module=gbv'))[0]).toMatchObject({ title });
});
