import { expect, type Page } from '@playwright/test';

import { clickButton } from './content';

export function getTableRow(page: Page, text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

export async function uploadFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function fillPublication(page: Page) {
  await page.getByLabel('Source').fill('Annual crime report');
  await page.getByLabel('Publication date').fill('2025-08-29');
}

export async function confirmImport(page: Page) {
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByText(/ is imported\./)).toBeVisible();
}

export async function importStatistics(page: Page, content: string) {
  await page.goto('/console/statistics/import');
  await uploadFile(page, 'statistics.csv', content);
  await fillPublication(page);
  await page.getByLabel('This file covers every station').check();
  await clickButton(page, 'Preview');
  await confirmImport(page);
}

/** Reads a list as the app does. */
export async function fetchPublicItems(page: Page, path: string) {
  const response = await page.request.get(path);
  return (await response.json()).items;
}
