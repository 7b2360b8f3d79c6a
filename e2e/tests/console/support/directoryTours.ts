import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { clickButton } from './content';
import { confirmImport, fillPublication, getTableRow, uploadFile } from './importing';
import type { Tour, TourContext } from './tours';

/** A cover sheet, and a hidden sheet of two stations' fourth-quarter counts of cable theft. */
export const QUARTERLY_WORKBOOK = readFileSync(path.join(__dirname, 'quarterly.xlsx'));

const STATIONS = `Police contacts
sid,Name,Province,Phone,Postal,Latitude,Longitude,Victim support
1,Karee (Gauteng),Gauteng,"011-5550200, 011-5550201",1 Main Road Karee 2001,-26.15,28.05,yes
2,Marula (Limpopo),Limpopo,"015-5550202, 015-55502",8 Church Street Marula 0699,-23.90,29.45,no
3,Protea (Western Cape),Western Cape,021-5550203,3 Dune Road Protea 7100,18.50,-33.90,no
4,Tamboti (North West),North West,018-5550204,5 Mine Road Tamboti 2745,25.85,25.64,no`;

export const DIRECTORY_TOURS: Tour[] = [
  { name: 'station import and stations', role: 'publisher', visitStates: visitStationStates },
  {
    name: 'statistics import and statistics',
    role: 'publisher',
    visitStates: visitStatisticsStates,
  },
];

async function visitStationStates({ page, onState }: TourContext) {
  await page.goto('/console/stations/import');
  await uploadFile(page, 'empty.csv', '');
  await expect(page.getByText('The table is empty.')).toBeVisible();
  await onState('station-import-file-error');
  await uploadFile(page, 'contacts.csv', STATIONS);
  await expect(page.getByLabel('Import column A as')).toBeVisible();
  await onState('station-import-columns');
  await clickButton(page, 'Preview');
  await page.getByLabel('Skip 2 invalid rows').check();
  await onState('station-import-preview');
  await confirmImport(page);
  await onState('station-import-done');

  await page.getByRole('link', { name: 'View stations' }).click();
  await expect(getTableRow(page, '011 555 0200')).toBeVisible();
  await onState('stations');
  await clickButton(page, 'Retire Karee');
  await onState('station-retire');
  await clickButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('nowhere');
  await expect(page.getByText('No stations match')).toBeVisible();
  await onState('stations-no-match');
  await clickButton(page, 'Clear search');
  await clickButton(page, 'Edit Karee');
  await page.getByLabel('Latitude').fill('26.15');
  await clickButton(page, 'Save');
  await expect(page.getByText('In South Africa this is between')).toBeVisible();
  await onState('station-form-invalid');
}

async function visitStatisticsStates({ page, onState }: TourContext) {
  await page.goto('/console/statistics/import');
  await expect(page.getByText('Drop a spreadsheet here')).toBeVisible();
  await onState('statistics-import-file');
  await uploadFile(page, 'quarterly.xlsx', QUARTERLY_WORKBOOK);
  await page.getByLabel('Sheet').selectOption('Cover');
  await expect(page.getByText('The columns were not recognised.')).toBeVisible();
  await onState('statistics-import-unrecognised');
  await page.getByLabel('Sheet').selectOption('Data');
  await fillPublication(page);
  await page.getByLabel('This file covers every station').check();
  await expect(page.getByLabel('Period of column D')).toBeVisible();
  await onState('statistics-import-columns');
  await clickButton(page, 'Preview');
  await expect(page.getByText('Every row is valid.')).toBeVisible();
  await onState('statistics-import-preview');

  // The real job ends before a screenshot of its progress could be taken.
  const json = { status: 'running', progress: { phase: 'saving', fraction: 0.2 } };
  await page.route('**/job', (route) =>
    route.request().method() === 'GET' ? route.fulfill({ json }) : route.fallback(),
  );
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '73');
  await onState('statistics-import-progress');
  await page.unrouteAll({ behavior: 'wait' });

  await page.getByRole('link', { name: 'View statistics' }).click();
  await page.getByRole('combobox', { name: 'Category' }).fill('cable');
  await expect(page.getByRole('option', { name: 'Cable theft' })).toBeVisible();
  await onState('statistics-category-list');
  await page.getByRole('option', { name: 'Cable theft' }).click();
  await expect(getTableRow(page, 'Jan–Mar 2025')).toContainText('Sum of stations');
  await onState('statistics');
  await clickButton(page, 'Correct Jan–Mar 2025');
  await onState('statistics-correction');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Delete Jan–Mar 2025');
  await onState('statistics-deletion');
}
