import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../support/fixtures';

const MISSING_YEAR = 2022;

const EXTRA_ROWS = [
  ...Array.from({ length: 21 }, (_, index) => 2005 + index)
    .filter((year) => year !== MISSING_YEAR)
    .map(
      (year) =>
        `Common assault,${year}/${year + 1},${Math.round(180_000 + 30_000 * Math.cos(year / 2))}`,
    ),
  'Robbery with aggravating circumstances,Jan-Mar 2025,31749',
  'Robbery with aggravating circumstances,Jan-Mar 2026,33120',
  'Kidnapping,2025/26,17061',
];

test.beforeAll(({ backend }) => {
  const filePath = path.join(backend.dataDirectory, 'extra-statistics.csv');
  const rows = EXTRA_ROWS.map((row) => `national,South Africa,${row}`);
  writeFileSync(filePath, ['level,region,category,period,count', ...rows].join('\n'));
  const options = ['--source=Sample figures', '--published-at=2026-09-01'];
  backend.runCommand(['import', 'stats', filePath, ...options]);
});

test('statistics', async ({ app, t, capture }) => {
  async function selectCategory(name) {
    await app.getByRole('button', { name: t('statistics:category') }).click();
    await app.getByRole('radio', { name }).click();
    await expect(app.getByText('Sample figures')).toBeAttached();
  }

  await app.getByRole('button', { name: t('home:tiles.Statistics') }).click();
  await expect(app.getByText('20.4k')).toBeAttached();
  await capture('statistics');

  await selectCategory('Robbery with');
  await capture('statistics-quarters');
  await selectCategory('Kidnapping');
  await capture('statistics-one-period');

  await app.getByRole('tab', { name: t('statistics:levels.station') }).click();
  await expect(app.getByText(t('statistics:change.noPriorRecords'))).toBeVisible();
  await capture('statistics-no-prior-records');
  await app.getByRole('tab', { name: t('statistics:levels.national') }).click();

  await selectCategory('Common assault');
  await app.getByText('Sample figures').scrollIntoViewIfNeeded();
  await expect(app.getByText('25/26', { exact: true })).toBeInViewport();
  await capture('statistics-21-periods');
  await app.getByRole('button', { name: t('statistics:timeline.showTable') }).click();
  await capture('statistics-table');
});
