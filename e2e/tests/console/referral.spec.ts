import { expect, test as base } from './support/fixtures';
import { addNote, expectOption, getDetails, openRecord } from './support/inbox';
import { createTipOff } from './support/records';

const test = base.extend({
  page: async ({ backend, openConsole }, provide) => {
    const tipOff = await createTipOff(backend, {
      description: 'I am Sipho Khumalo. Cars are stripped at night behind the old bakery.',
      anonymous: false,
      reporterName: 'Sipho Khumalo',
      reporterPhone: '0821234567',
      lat: -26.1951,
      lng: 28.0341,
      photoCount: 2,
    });
    const page = await openConsole('operator');
    await openRecord(page, tipOff);
    await addNote(page, 'The reporter lives opposite.');
    await page.getByRole('button', { name: 'Reveal details' }).click();
    await page.getByRole('button', { name: 'Refer', exact: true }).click();
    await page.getByLabel('Refer to').fill('Vehicle Crime Unit');
    await provide(page);
  },
});

async function submitReferral(page) {
  await page.getByRole('button', { name: 'Refer and open sheet' }).click();
  const sheet = page.getByRole('article', { name: 'Referral sheet' });
  await expect(sheet).toBeVisible();
  return sheet;
}

test('the sheet holds the edited summary and only the chosen photo', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  const chosenUrl = await dialog.getByRole('img', { name: 'Photo 2' }).getAttribute('src');
  await dialog.getByRole('checkbox', { name: 'Photo 2' }).check();
  await page.getByLabel('Summary').fill('Vehicles are dismantled at night.');

  const sheet = await submitReferral(page);

  await expect(sheet).toContainText('Vehicles are dismantled at night.');
  await expect(sheet).not.toContainText('bakery');
  await expect(sheet.getByRole('img')).toHaveAttribute('src', chosenUrl);
});

test('by default the sheet holds no reporter details, note, location or photo', async ({
  page,
}) => {
  const sheet = await submitReferral(page);

  await expect(sheet).toContainText('behind the old bakery');
  await expect(page.getByRole('main')).not.toContainText(/Sipho|821234567|opposite|26\.195/);
  await expect(sheet.getByRole('img')).toHaveCount(0);
});

test('only the sheet is printed', async ({ page }) => {
  const sheet = await submitReferral(page);

  await page.emulateMedia({ media: 'print' });

  expect(await page.locator('body').innerText()).toBe(await sheet.innerText());
});

test('the record shows the destination and case number', async ({ page }) => {
  await page.getByLabel('Case number').fill('CAS 123/01/2027');
  await submitReferral(page);

  await page.getByRole('link', { name: 'Back to the record' }).click();

  await expectOption(page, 'Status', 'Referred');
  await expect(getDetails(page)).toContainText(/Vehicle Crime Unit.*CAS 123\/01\/2027/);
});
