import type { Page } from '@playwright/test';

import { clickButton } from './support/content';
import { expect, test } from './support/fixtures';
import { fetchPublicItems, getTableRow } from './support/importing';

async function submitStation(page: Page, name: string) {
  await clickButton(page, 'Add station');
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Name').fill(name);
  await dialog.getByLabel('Province').selectOption('Free State');
  await dialog.getByLabel('Latitude').fill('−29,12');
  await dialog.getByLabel('Longitude').fill('26.21');
  await dialog.getByLabel('Phone numbers').fill('051 555 0300\n051 555 0301');
  await clickButton(page, 'Save');
}

async function openWithStation(page: Page, name: string) {
  await page.getByRole('link', { name: 'Stations' }).click();
  await submitStation(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an added and edited station reaches the app', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openWithStation(page, 'Olienhout');
  await clickButton(page, 'Edit Olienhout');
  await page.getByLabel('Opening hours').fill('Weekdays');
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await fetchPublicItems(page, '/stations?q=olienhout')).toMatchObject([
    { lat: -29.12, hours: 'Weekdays', phones: ['+27515550300', '+27515550301'] },
  ]);
});

test('a duplicate name is refused and the input is kept', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openWithStation(page, 'Witgat');
  await submitStation(page, 'WITGAT');

  await expect(page.getByText('This province already has a station with this name.')).toBeVisible();
  await expect(page.getByLabel('Longitude')).toHaveValue('26.21');
});

test('an edit does not overwrite a colleague’s later change', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openWithStation(page, 'Geelhout');
  await clickButton(page, 'Edit Geelhout');
  const [station] = await fetchPublicItems(page, '/stations?q=geelhout');
  await page.request.put(`/staff/stations/${station.id}`, {
    data: { ...station, hours: 'Weekdays' },
  });
  await clickButton(page, 'Save');
  await expect(page.getByText('Someone else changed this record first')).toBeVisible();

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Edit Geelhout');
  await expect(page.getByLabel('Opening hours')).toHaveValue('Weekdays');
});

test('search ignores case and accents', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openWithStation(page, 'Reënberg');
  await page.getByRole('searchbox').fill('REENBERG');

  await expect(page.getByRole('row')).toHaveText([/Station/, /Reënberg/]);
});

test('a retired station leaves the app until it is restored', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openWithStation(page, 'Kiepersol');
  await clickButton(page, 'Retire Kiepersol');
  await clickButton(page, 'Retire');
  await expect(getTableRow(page, 'Kiepersol')).toBeHidden();
  expect(await fetchPublicItems(page, '/stations?q=kiepersol')).toHaveLength(0);

  await clickButton(page, 'Retired');
  await clickButton(page, 'Restore Kiepersol');
  await clickButton(page, 'Restore');
  await expect(page.getByText('Kiepersol is restored.')).toBeVisible();
  expect(await fetchPublicItems(page, '/stations?q=kiepersol')).toHaveLength(1);
});
