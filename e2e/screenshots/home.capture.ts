import { expect, test } from '../support/fixtures';

function getButton(app, name) {
  return app.getByRole('button', { name });
}

test('Home, the drawer and Your privacy', async ({ app, t, capture }) => {
  // The alert banner is the last part of Home to load.
  await expect(getButton(app, / · /)).toBeVisible();
  await capture('home');
  await getButton(app, t('home:drawer.items.MySubmissions')).scrollIntoViewIfNeeded();
  await capture('home-end');

  await getButton(app, t('home:openMenu')).click();
  await expect(getButton(app, t('home:drawer.close'))).toBeVisible();
  await capture('drawer');

  await getButton(app, t('home:drawer.items.Privacy')).click();
  await expect(app.getByText(t('privacy:summary.title'))).toBeVisible();
  await capture('privacy');
  await getButton(app, t('privacy:deleteData.title')).scrollIntoViewIfNeeded();
  await capture('privacy-end');
});

test('Support and helplines', async ({ app, t, capture }) => {
  await getButton(app, t('home:tiles.Support')).click();
  await expect(app.getByText(t('support:headline'))).toBeVisible();
  await capture('support');

  const helpSection = getButton(app, t('support:help.safetyPlan.title'));
  await helpSection.click();
  await helpSection.evaluate((element) => element.scrollIntoView());
  await capture('support-help');

  await getButton(app, t('support:report.title')).click();
  await expect(app.getByText(t('support:reportSheet.notSaved'))).toBeVisible();
  await capture('support-report');

  await getButton(app, t('actions.close')).click();
  await getButton(app, t('support:moreNumbers')).click();
  await expect(app.getByText(t('support:helplines.notice'))).toBeVisible();
  await capture('helplines');
});

test('screens opened from Support', async ({ app, t, capture }) => {
  await getButton(app, t('home:tiles.Support')).click();
  await getButton(app, t('support:findStation.title')).click();
  await expect(app.getByRole('searchbox')).toBeVisible();
  await capture('support-finder');

  await getButton(app, t('actions.quickExit')).click();
  await getButton(app, t('home:tiles.Support')).click();
  await getButton(app, t('support:report.title')).click();
  await getButton(app, t('support:reportSheet.familyViolence')).click();
  await expect(getButton(app, t('tipOff:sendAnonymously'))).toBeVisible();
  await capture('support-form');

  await getButton(app, t('tipOff:category.label')).click();
  await expect(app.getByRole('radiogroup')).toBeVisible();
  await capture('support-form-select');
});

test('crash recovery', async ({ app, t, capture }) => {
  await getButton(app, t('home:tipOff.title')).click();
  await expect(getButton(app, t('tipOff:when.placeholder'))).toBeAttached();
  // The date picker formats a date while rendering.
  await app.evaluate(() => Reflect.deleteProperty(Date.prototype, 'getMinutes'));
  await getButton(app, t('tipOff:when.placeholder')).click();
  await expect(getButton(app, t('crash.restart'))).toBeAttached();
  await capture('crash');
});
