import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createComplaint, createTipOff } from './support/records';

test('the overview counts new tip-offs and complaints', async ({ backend, openConsole }) => {
  const page = await openConsole('admin');
  await page.getByRole('link', { name: 'Overview' }).click();
  const total = page.getByRole('group', { name: 'Received' }).getByText(/^\d+$/);
  const initialCount = Number(await total.innerText());

  await createTipOff(backend);
  await createComplaint(backend);
  await page.reload();

  await expect(total).toHaveText(String(initialCount + 2));
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Intake by day',
    'Backlog by age',
    'Time to first reply',
    'Tip-offs by category',
    'Complaints by station',
  ]);
});

test('the CSV export covers the chosen period', async ({ openConsole }) => {
  const page = await openConsole('operator');
  await page.goto('/console/overview?from=2025-03-01&to=2025-03-02');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('qapha-overview-2025-03-01-to-2025-03-02.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.match(/\d{4}-\d\d-\d\d/g)).toEqual(['2025-03-01', '2025-03-02']);
});
