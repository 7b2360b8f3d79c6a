import { clickButton } from './support/content';
import { QUARTERLY_WORKBOOK } from './support/directoryTours';
import { expect, test } from './support/fixtures';
import {
  confirmImport,
  fetchPublicItems,
  fillPublication,
  getTableRow,
  importStatistics,
  uploadFile,
} from './support/importing';

test('invalid rows block the import until they are skipped', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.goto('/console/stations/import');
  await uploadFile(
    page,
    'a.csv',
    'Name,Province,Lat,Lng\nBoekenhout,GP,-26,28\nBoekenhout East,GP,26,28',
  );
  await clickButton(page, 'Preview');

  await expect(getTableRow(page, 'the sign looks wrong')).toContainText('3C (Lat)');
  await expect(page.getByRole('button', { name: 'Import 1 station' })).toBeDisabled();
  expect(await fetchPublicItems(page, '/stations?q=boekenhout')).toHaveLength(0);
  await page.getByLabel('Skip 1 invalid row').check();
  await confirmImport(page);
  expect(await fetchPublicItems(page, '/stations?q=boekenhout')).toHaveLength(1);
});

test('unrecognised columns are mapped by hand, and going back keeps the mapping', async ({
  openConsole,
}) => {
  const page = await openConsole('publisher');
  await page.goto('/console/stations/import');
  await uploadFile(
    page,
    'a.csv',
    'Naam;Provinsie;Breedte;Lengte\nKameeldoring;Noord-Kaap;-28,4;21,2',
  );
  await page.getByLabel('Import column A as').selectOption('Station name');
  await page.getByLabel('Import column C as').selectOption('Latitude');
  await clickButton(page, 'Preview');
  await expect(page.getByRole('alert')).toContainText('No column holds the station’s longitude.');

  await clickButton(page, 'Back');
  await page.getByLabel('Import column D as').selectOption('Longitude');
  await clickButton(page, 'Preview');
  await confirmImport(page);
  expect(await fetchPublicItems(page, '/stations?q=kameeldoring')).toMatchObject([
    { province: 'NC', lat: -28.4, lng: 21.2 },
  ]);
});

test('a workbook opens on its hidden readable sheet', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await page.goto('/console/statistics/import');
  await uploadFile(page, 'quarterly.xlsx', QUARTERLY_WORKBOOK);
  await expect(page.getByLabel('Sheet')).toHaveValue('Data');
  await fillPublication(page);
  await clickButton(page, 'Preview');
  await confirmImport(page);

  const counts = await fetchPublicItems(
    page,
    '/stats?regionLevel=station&region=karee&category=cable+theft',
  );
  expect(counts.at(-1)).toMatchObject({ period: 'Jan–Mar 2025', count: 150 });
});

test('the preview shows the old and new value of a changed count', async ({ openConsole }) => {
  const page = await openConsole('publisher');
  await importStatistics(page, 'Province,Category,2024/25\nNC,Smuggling,12');
  await clickButton(page, 'Import another file');
  await uploadFile(page, 'b.csv', 'Province,Category,2024/25\nNC,Smuggling,1 200');
  await fillPublication(page);
  await clickButton(page, 'Preview');

  await expect(getTableRow(page, 'Northern Cape, Smuggling, 2024/25')).toContainText('12 → 1,200');
});
