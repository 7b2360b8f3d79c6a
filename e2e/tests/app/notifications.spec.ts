import { expect, test } from '../../support/fixtures';
import { clickButton, confirmDialog, fillMessage } from '../console/support/content';

/** Resolves once the server has stored a profile with a push token. */
async function toggleSwitch(app, name) {
  const savedProfile = app.waitForResponse(
    (response) =>
      response.url().endsWith('/profile') &&
      response.ok() &&
      'pushToken' in response.request().postDataJSON(),
  );
  await app.getByRole('switch', { name }).click();
  await savedProfile;
}

async function enableNotifications(app) {
  await clickButton(app, 'Alerts');
  await clickButton(app, 'Notification settings');
  await toggleSwitch(app, 'Get notifications');
}

async function sendWantedAlert(consolePage, title, body) {
  await consolePage.getByRole('link', { name: 'New alert' }).click();
  await consolePage.getByLabel('Type').selectOption('Wanted person');
  await fillMessage(consolePage, title, body);
  await clickButton(consolePage, 'Publish');
  await confirmDialog(consolePage, 'Publish and notify');
}

function readPushToken(app) {
  return app.evaluate(() => localStorage.getItem('push-token'));
}

test('acceptance 9: with its topic off, a wanted alert is listed but not notified', async ({
  backend,
  openApp,
  openConsole,
}) => {
  const title = 'Wanted for a robbery in Arcadia';
  const subscribedApp = await openApp();
  await enableNotifications(subscribedApp);
  const app = await openApp();
  await enableNotifications(app);
  await toggleSwitch(app, 'Wanted persons');

  const consolePage = await openConsole('publisher');
  await sendWantedAlert(consolePage, title, 'Do not approach him.');

  await expect(subscribedApp.getByTestId('push-notification')).toContainText(title);
  await expect(consolePage.getByRole('region', { name: 'Notification' })).toContainText('Finished');
  const notifiedTokens = backend.relay.notifications.flatMap(({ tokens }) => tokens);
  expect(notifiedTokens).toContain(await readPushToken(subscribedApp));
  expect(notifiedTokens).not.toContain(await readPushToken(app));
  await expect(app.getByTestId('push-notification')).toHaveCount(0);
  await clickButton(app, 'Back');
  await clickButton(app, 'Back');
  await clickButton(app, 'Alerts');
  await expect(app.getByRole('button', { name: `${title}, Wanted person,` })).toBeVisible();
});

test('a tap on a notification opens its alert', async ({ app, openConsole }) => {
  const title = 'Wanted for fraud in Gardens';
  await enableNotifications(app);
  await sendWantedAlert(await openConsole('publisher'), title, 'She drives a blue hatchback.');

  await app.getByTestId('push-notification').click();

  await expect(app.getByRole('heading', { name: title })).toBeVisible();
});
