import { expect } from '../support/fixtures';
import { test } from '../tests/app/support/Phone';

test('Home, the drawer and Your privacy', async ({ phone, capture }) => {
  // The alert banner is the last part of Home to load.
  await expect(phone.page.getByRole('button', { name: / · / })).toBeVisible();
  await capture('home');
  await phone.getButton('home:drawer.items.MySubmissions').scrollIntoViewIfNeeded();
  await capture('home-end');

  await phone.getButton('home:openMenu').click();
  await expect(phone.getButton('home:drawer.close')).toBeVisible();
  await capture('drawer');

  await phone.getButton('home:drawer.items.Privacy').click();
  await expect(phone.getText('privacy:summary.title')).toBeVisible();
  await capture('privacy');
  await phone.getButton('submissions:deleteData.action').scrollIntoViewIfNeeded();
  await capture('privacy-end');
  await phone.getButton('submissions:deleteData.action').click();
  await expect(phone.getButton('actions.cancel')).toBeInViewport({ ratio: 1 });
  await capture('delete-data-dialog');
});

test('Support and helplines', async ({ phone, capture }) => {
  await phone.getButton('home:tiles.Support').click();
  await expect(phone.getText('support:headline')).toBeVisible();
  await capture('support');

  const helpSection = phone.getButton('support:help.safetyPlan.title');
  await helpSection.click();
  await helpSection.evaluate((element) => element.scrollIntoView());
  await capture('support-help');

  await phone.getButton('support:report.title').click();
  await expect(phone.getText('support:reportSheet.title')).toBeVisible();
  await capture('support-report');

  await phone.getButton('actions.close').click();
  await phone.getButton('support:moreNumbers').click();
  await expect(phone.getText('support:helplines.notice')).toBeVisible();
  await capture('helplines');
});

test('screens opened from Support', async ({ phone, capture }) => {
  await phone.getButton('home:tiles.Support').click();
  await phone.getButton('support:findStation.title').click();
  await expect(phone.page.getByRole('searchbox')).toBeVisible();
  await capture('support-finder');

  await phone.getButton('actions.quickExit').click();
  await phone.getButton('home:tiles.Support').click();
  await phone.getButton('support:report.title').click();
  await phone.getButton('support:reportSheet.familyViolence').click();
  await expect(phone.getButton('tipOff:sendAnonymously')).toBeVisible();
  await capture('support-form');

  await phone.getButton('tipOff:category.label').click();
  await expect(phone.page.getByRole('radiogroup')).toBeVisible();
  await capture('support-form-select');
});

test('crash recovery', async ({ phone, capture }) => {
  await phone.getButton('home:tipOff.title').click();
  await expect(phone.getButton('tipOff:when.title')).toBeAttached();
  // The date picker formats a date while rendering.
  await phone.page.evaluate(() => Reflect.deleteProperty(Date.prototype, 'getMinutes'));
  await phone.getButton('tipOff:when.title').click();
  await expect(phone.getButton('crash.restart')).toBeAttached();
  await capture('crash');
});
