import type { Page } from '@playwright/test';

import { clickButton } from './support/content';
import { expect, test } from './support/fixtures';
import { fillPublication, getTableRow, importStatistics } from './support/importing';

async function openStationSeries(page: Page, category: string) {
  await importStatistics(
    page,
    `Station,Province,Category,2023/24,2024/25\nKaree,GP,${category},10,8\nMarula,LP,${category},5,4`,
  );
  await page.goto(`/console/statistics?category=${category}`);
  await page.getByLabel('Level').selectOption('Station');
  await page.getByRole('combobox', { name: 'Station' }).fill('maru');
  await page.getByRole('option', { name: 'Marula' }).click();
  await expect(page.getByRole('heading', { name: `${category} in Marula` })).toBeVisible();
}

test('correcting a station count changes the national sum', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openStationSeries(page, 'Poaching');
  await clickButton(page, 'Correct 2024/25');
  await page.getByLabel('Recorded crimes').fill('400');
  await clickButton(page, 'Save');
  await expect(getTableRow(page, '2024/25')).toContainText('400');

  await page.getByLabel('Level').selectOption('National');
  await expect(getTableRow(page, '2024/25')).toContainText('408Sum of stations');
});

test('a count is added for a missing period', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openStationSeries(page, 'Extortion');
  await clickButton(page, 'Add count');
  await page.getByLabel('Period').fill('2022-2023');
  await page.getByLabel('Recorded crimes').fill('77');
  await fillPublication(page);
  await clickButton(page, 'Save');

  await expect(getTableRow(page, '2022/23')).toContainText('77');
});

test('a deleted count leaves the series', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await openStationSeries(page, 'Trespassing');
  await clickButton(page, 'Delete 2023/24');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('row')).toHaveText([/Financial year/, /2024\/25/]);
});
