import { expect, test } from '../../support/fixtures';

async function openStationStatistics(app, category) {
  await app.getByRole('button', { name: 'Statistics' }).click();
  await app.getByRole('tab', { name: 'Station' }).click();
  await app.getByRole('button', { name: /^Station, / }).click();
  await app.getByRole('searchbox').fill('braam');
  await app.getByRole('radio', { name: 'Braamfontein' }).click();
  await app.getByRole('button', { name: 'Type of crime' }).click();
  await app.getByRole('radio', { name: category }).click();
}

test('acceptance 8: counts of 200 and 150 show −25.0%', async ({ app }) => {
  await openStationStatistics(app, 'Burglary');

  await expect(app.getByText('−25.0%')).toBeVisible();
  await expect(app.getByText('2024/25200')).toBeVisible();
  await expect(app.getByText('2025/26150')).toBeVisible();
});

test('acceptance 8: a prior count of 0 shows n/a', async ({ app }) => {
  await openStationStatistics(app, 'Arson');

  await expect(app.getByText('n/a (no prior records)')).toBeVisible();
});
