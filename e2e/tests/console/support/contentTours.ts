import { expect, type Page } from '@playwright/test';
import type { PushProgress, Station } from '@qapha/api-types';
import { drawStreetScene } from '@qapha/dev';

import {
  choosePicture,
  clickButton,
  confirmDialog,
  createAlert,
  createPerson,
  createSubscriber,
  drawTestPortrait,
  editAlert,
  fetchPublicList,
  fillMessage,
  fillPerson,
  getPreview,
} from './content';
import { submitSearch } from './inbox';
import { createTipOff } from './records';
import type { Tour, TourContext } from './tours';

/** Drives the publishing pages through their states, for both axe and the screenshots. */
export const CONTENT_TOURS: Tour[] = [
  { name: 'new alert', role: 'publisher', visitStates: visitNewAlertStates },
  { name: 'alert delivery and conflict', role: 'publisher', visitStates: visitDeliveryStates },
  { name: 'people', role: 'admin', visitStates: visitPeopleStates },
  { name: 'linked tip-offs', role: 'operator', visitStates: visitLinkedTipOffs },
  { name: 'pages and social channels', role: 'publisher', visitStates: visitPageAndSocialStates },
];

async function waitForContent(page: Page, text: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await page.evaluate(() => Promise.all([...document.images].map((image) => image.decode())));
}

async function visitNewAlertStates({ page, backend, onState }: TourContext) {
  await createSubscriber(backend, { topics: ['protest'], province: 'GP' });
  await expect(page.getByRole('table')).toBeVisible();
  await onState('alerts');
  await page.getByRole('link', { name: 'New alert' }).click();
  await clickButton(page, 'Publish');
  await onState('alert-invalid');
  await page.getByLabel('Type').selectOption('Protest action');
  await page.getByLabel('Province').selectOption('Gauteng');
  await fillMessage(
    page,
    'Protest closes the M1 near Booysens',
    'Both directions are closed. Use the N12 or Xavier Street, and allow extra time.',
  );
  await choosePicture(page, await drawStreetScene());
  await waitForContent(page, 'Replace picture');
  await onState('alert-new');
  await page.getByLabel('Location').fill('-26.2312, 28.0211');
  await page.getByLabel('Expires').fill('2099-01-09T18:00');
  await clickButton(page, 'Publish');
  await waitForContent(page, 'It will reach');
  await onState('alert-confirm');
  await confirmDialog(page, 'Publish and notify');
  await waitForContent(page, 'Finished');
  await onState('alert-sent');
  await clickButton(page, 'Withdraw');
  await onState('alert-withdraw');
}

async function visitDeliveryStates({ page, backend, onState }: TourContext) {
  const alert = await createAlert(backend, { title: 'The N1 is closed at Midrand' });
  await page.goto(`/console/alerts/${alert.id}`);
  await page.getByLabel('Title').fill('One lane of the N1 is open');
  await editAlert(backend, alert, { body: 'Expect delays until noon.' });
  await clickButton(page, 'Save changes');
  await waitForContent(page, 'Keep mine');
  await onState('alert-conflict');
  await clickButton(page, 'Load their version');

  // The fake relay never fails, so the response is replaced.
  const push: PushProgress = {
    status: 'sending',
    recipientCount: 184_220,
    sentCount: 113_870,
    failedCount: 42,
    unregisteredCount: 1088,
    relayError: 'cannot connect to the relay',
    deliveryError: 'TooManyRequests',
  };
  await page.route(`/staff/alerts/${alert.id}`, (route) =>
    route.fulfill({ json: { ...alert, push } }),
  );
  await page.reload();
  await waitForContent(page, 'Retrying');
  await onState('alert-retrying');
  push.status = 'failed';
  await waitForContent(page, 'Send to the remaining phones');
  await onState('alert-failed');
}

async function visitPeopleStates({ page, backend, onState }: TourContext) {
  const [station] = await fetchPublicList<Station>(backend, '/stations');
  await page.goto('/console/people');
  await submitSearch(page, 'aardvark');
  await waitForContent(page, 'Nobody matches');
  await onState('people-no-results');
  await clickButton(page, 'Clear filters');
  await waitForContent(page, 'Reported');
  await onState('people');
  await page.getByRole('link', { name: 'New person' }).click();
  await clickButton(page, 'Publish');
  await page.getByRole('combobox', { name: 'Investigating station' }).click();
  await onState('person-invalid');
  await fillPerson(page, 'Sample Name', station!.name, await drawTestPortrait());
  await clickButton(page, 'Publish');
  await waitForContent(page, 'No tip-off that your role may read');
  await onState('person');
  await page.getByLabel('Case number').clear();
  await page.getByRole('link', { name: 'Alerts' }).click();
  await onState('person-unsaved');
}

async function visitLinkedTipOffs({ page, backend, onState }: TourContext) {
  const person = await createPerson(backend, { name: 'Sample Suspect' });
  for (const description of [
    'The man in your notice works at the car wash next to the taxi rank.',
    'I saw him board the early train to Germiston on Tuesday.',
  ]) {
    await createTipOff(backend, { personOfInterestId: person.id, description });
  }
  await page.goto(`/console/people/${person.id}`);
  await waitForContent(page, 'car wash');
  await onState('person-linked-tip-offs');
}

async function visitPageAndSocialStates({ page, onState }: TourContext) {
  for (const module of ['ehw', 'gbv']) {
    await page.goto(`/console/pages?module=${module}`);
    await expect(page.getByRole('table')).toBeVisible();
    await onState(`pages-${module}`);
    await page.getByRole('table').getByRole('link').first().click();
    await expect(getPreview(page)).toBeVisible();
    await onState(`page-${module}`);
  }
  await page.getByRole('link', { name: 'Social channels' }).click();
  await expect(page.getByRole('table')).toBeVisible();
  await onState('social');
  for (const action of ['Edit', 'Remove']) {
    await page.getByRole('button', { name: action }).first().click();
    await onState(`social-${action.toLowerCase()}`);
    await confirmDialog(page, 'Cancel');
  }
}
