import { expect, type Page } from '@playwright/test';

import type { TestRecord } from './records';

export async function openRecord(page: Page, record: TestRecord): Promise<void> {
  await page.goto(record.consolePath);
  await expectOpenRecord(page, record);
}

export async function expectOpenRecord(page: Page, record: { ref: string }): Promise<void> {
  await expect(page.getByRole('article', { name: record.ref })).toBeVisible();
}

export function getRows(page: Page) {
  return page.getByRole('list', { name: 'Inbox' }).getByRole('listitem');
}

export function getRow(page: Page, record: { ref: string }) {
  return getRows(page).filter({ hasText: record.ref });
}

export function getThread(page: Page) {
  return page.getByRole('log', { name: 'Thread' });
}

export function getDetails(page: Page) {
  return page.getByRole('region', { name: 'Details' });
}

export function getReplyBox(page: Page) {
  return page.getByRole('textbox', { name: 'Reply to citizen' });
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await getReplyBox(page).fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(getReplyBox(page)).toHaveValue('');
}

export async function addNote(page: Page, text: string): Promise<void> {
  const noteBox = page.getByRole('textbox', { name: 'Internal note' });
  await page.getByRole('button', { name: 'Internal note' }).click();
  await noteBox.fill(text);
  await page.getByRole('button', { name: 'Add note' }).click();
  await expect(noteBox).toHaveValue('');
}

/** Chooses `option` in the menu of `field`: "Status", "Priority" or "Assigned to". */
export async function chooseOption(page: Page, field: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page.getByRole('menuitemradio', { name: option }).click();
}

export async function expectOption(page: Page, field: string, option: string): Promise<void> {
  await expect(page.getByRole('button', { name: `${field}: ${option}` })).toBeVisible();
}

export async function submitSearch(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').blur();
}
