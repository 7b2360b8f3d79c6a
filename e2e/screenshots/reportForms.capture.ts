import type { Route } from '@playwright/test';

import { expect, test } from '../tests/app/support/Phone';

test('tip-off form', async ({ phone, app, capture }) => {
  await phone.getButton('home:tipOff.title').click();
  await expect(phone.getText('tipOff:anonymous.on')).toBeVisible();
  await capture('tip-off-empty');
  await phone.getButton('tipOff:sendAnonymously').click();
  await expect(phone.getText('tipOff:category.required')).toBeVisible();
  await capture('tip-off-invalid');
  await phone.fillTipOff();
  await app
    .getByRole('button', { name: '10111' })
    .evaluate((banner) => banner.scrollIntoView(false));
  await capture('tip-off-filled');

  await phone.getButton('tipOff:when.title').click();
  await phone.getButton('actions.done').click();
  await phone.getButton('tipOff:where.title').click();
  await phone.getButton('tipOff:locationPicker.useDevice').click();
  await expect(phone.getText('tipOff:locationPicker.denied')).toBeVisible();
  await capture('tip-off-location-denied');
  await app.getByTestId('map').click();
  await expect(phone.getText('tipOff:locationPicker.warning')).toBeVisible();
  await capture('tip-off-location');
  await phone.getButton('tipOff:locationPicker.confirm').click();
  await phone.getButton('tipOff:who.title').click();
  await phone
    .getInput('tipOff:who.placeholder')
    .fill('Tall, about 30, red cap. They call him Slim.');

  await phone.addLibraryPhoto();
  await phone.addLibraryPhoto('tipOff:photos.title', 2);
  await phone.getButton('tipOff:photos.title').click();
  await capture('tip-off-photo-source');
  await app.evaluate(() => localStorage.setItem('permission.camera', 'denied'));
  await phone.getButton('submissions:photos.camera').click();
  await expect(phone.getButton('actions.openSettings')).toBeVisible();
  await capture('tip-off-camera-denied');
  await app.evaluate(() => localStorage.removeItem('permission.camera'));
  await phone.getButton('actions.back').click();
  await phone.getButton('tipOff:photos.title').click();
  await phone.getButton('submissions:photos.camera').click();
  await expect(phone.getButton('actions.allow')).toBeVisible();
  await capture('tip-off-camera-permission');
  await phone.getButton('actions.allow').click();
  await expect(phone.getButton('submissions:camera.shutter')).toBeEnabled();
  await capture('tip-off-camera');
  await phone.getButton('submissions:camera.shutter').click();
  await phone
    .getButton('submissions:photos.label', { position: 3 })
    .evaluate((photo) => photo.scrollIntoView());
  await capture('tip-off-details');
  await phone.getButton('submissions:photos.label', { position: 3 }).click();
  await expect(app.getByRole('dialog').getByRole('img')).toHaveJSProperty('complete', true);
  await capture('tip-off-photo-viewer');
  await phone.getButton('actions.close').click();

  await phone.getButton('tipOff:preview.title').click();
  await capture('tip-off-what-police-see');
  await phone.getButton('actions.close').click();
  await phone.toggleSwitch('tipOff:anonymous.title');
  await capture('tip-off-named');
  await phone.getButton('actions.back').click();
  await expect(phone.getText('submissions:card.count', { count: 1 })).toBeVisible();
  await phone.getButton('home:tipOff.title').click();
  await expect(phone.getText('submissions:form.draftRestored')).toBeVisible();
  await capture('tip-off-draft');
  await phone.getButton('submissions:form.discardDraft').click();
  await capture('tip-off-discard-dialog');
});

test('sending and receipt', async ({ phone, app, capture }) => {
  await phone.startTipOff();
  await phone.addLibraryPhoto();
  const stalledUpload = new Promise<Route>(
    (resolve) => void app.route('**/media', resolve, { times: 1 }),
  );
  await phone.getButton('tipOff:sendAnonymously').click();
  const upload = await stalledUpload;
  await capture('receipt-sending');

  await app.route('**/media', (route) => route.abort());
  await upload.abort();
  await expect(phone.getText('submissions:photos.failed')).toBeVisible();
  await capture('receipt-photo-failed');
  await phone.getButton('submissions:pending.discard').click();
  await capture('receipt-discard-dialog');
  await phone.getButton('actions.cancel').click();

  await phone.getButton('submissions:pending.edit').click();
  await phone.getButton('submissions:photos.remove', { position: 1 }).click();
  await app.context().setOffline(true);
  await phone.getButton('tipOff:sendAnonymously').click();
  await expect(phone.getText('submissions:pending.waitingMessage')).toBeVisible();
  await capture('receipt-waiting');

  await app.context().setOffline(false);
  await expect(app.getByLabel(/(\d ){5}\d$/)).toBeVisible();
  await capture('receipt');
  await phone.toggleSwitch('submissions:receipt.keep');
  await expect(phone.getButton('actions.done')).toBeVisible();
  await capture('receipt-not-kept');
});

test('complaint form', async ({ phone, app, capture }) => {
  await phone.getButton('home:tiles.ComplaintForm').click();
  await expect(phone.getText('complaint:station.placeholder')).toBeVisible();
  await capture('complaint-empty');
  await phone.fillComplaint();
  await phone.selectOption('complaint:type.label', 'complaint:types.corruption');
  await capture('complaint-corruption');
  await phone.getButton('complaint:send').click();
  await expect(phone.getText('submissions:form.phoneRequired')).toBeVisible();
  await capture('complaint-invalid');
  await phone.getInput('submissions:form.phone').fill('082 123 4567');

  const problem = { code: 'validationFailed', fieldErrors: { phone: 'invalid' } };
  await app.route('**/complaints', (route) => route.fulfill({ status: 422, json: problem }), {
    times: 1,
  });
  await phone.getButton('complaint:send').click();
  await expect(phone.getText('submissions:form.rejected')).toBeVisible();
  await capture('complaint-rejected');

  const receipt = await phone.submitForm('complaint:send');
  await capture('complaint-receipt');
  await phone.openDetailFromReceipt(receipt);
  await expect(phone.getText('complaint:date.label')).toBeVisible();
  await capture('complaint-detail');
});
