import type { Page } from '@playwright/test';
import type { SocialChannel } from '@qapha/api-types';
import type { Backend } from '@qapha/dev';

import { clickButton, confirmDialog, fetchPublicList, getPreview } from './support/content';
import { expect, test } from './support/fixtures';
import { createUniqueWord } from './support/records';

async function submitChannel(
  page: Page,
  platform: string,
  url = `https://example.org/${platform}`,
) {
  await page.getByRole('link', { name: 'Social channels' }).click();
  await clickButton(page, 'New channel');
  await page.getByLabel('Platform').fill(platform);
  await page.getByLabel('Address').fill(url);
  await confirmDialog(page, 'Publish');
}

async function fetchPlatforms(backend: Backend) {
  const channels = await fetchPublicList<SocialChannel>(backend, '/social');
  return channels.map((channel) => channel.platform);
}

test('a new channel is appended and can be moved up', async ({ backend, openConsole }) => {
  const platform = createUniqueWord();
  const earlierPlatforms = await fetchPlatforms(backend);
  const page = await openConsole('publisher');
  await submitChannel(page, platform);

  await clickButton(page, `Move ${platform} up`);

  await expect
    .poll(() => fetchPlatforms(backend))
    .toEqual(earlierPlatforms.toSpliced(-1, 0, platform));
});

test('a removed channel leaves the preview and the public list', async ({
  backend,
  openConsole,
}) => {
  const platform = createUniqueWord();
  const page = await openConsole('publisher');
  await submitChannel(page, platform);
  await expect(getPreview(page)).toContainText(platform);

  await clickButton(page, `Remove ${platform}`);
  await confirmDialog(page, 'Remove');

  await expect(getPreview(page)).not.toContainText(platform);
  expect(await fetchPlatforms(backend)).not.toContain(platform);
});

test('an http address is refused', async ({ openConsole }) => {
  const page = await openConsole('publisher');

  await submitChannel(page, 'Website', 'http://example.org');

  await expect(page.getByLabel('Address')).toHaveAccessibleDescription(/starts with https/);
});
