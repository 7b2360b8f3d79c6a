import { expect, test } from '../support/fixtures';

async function clickAndLoad(app, name) {
  await app.getByRole('button', { name }).click();
  await expect(app.getByRole('progressbar')).toHaveCount(0);
  await app.waitForFunction(() => [...document.images].every(({ complete }) => complete));
}

test('people of interest', async ({ app, t, capture }) => {
  await clickAndLoad(app, t('home:tiles.People'));
  await capture('people');
  await clickAndLoad(app, 'Lerato Sample');
  await capture('people-detail');
  await clickAndLoad(app, t('actions.back'));

  await app.getByRole('tab', { name: t('people:kinds.wanted') }).click();
  await clickAndLoad(app, 'John Example');
  await app.getByText(t('people:detail.caseNumber')).evaluate((row) => row.scrollIntoView());
  await capture('people-detail-wanted-end');
  await clickAndLoad(app, t('people:detail.callStation'));
  await capture('people-call');
  await clickAndLoad(app, t('actions.close'));
  await clickAndLoad(app, t('people:detail.submitInformation'));
  await expect(app.getByText(t('people:linked.label'))).toBeVisible();
  await capture('tip-off-linked-person');
});

test('people without matches', async ({ app, t, capture }) => {
  await clickAndLoad(app, t('home:tiles.People'));
  await app.getByRole('searchbox').fill('Nomvula');
  await expect(app.getByText(t('people:noMatches.title'))).toBeVisible();
  await capture('people-no-matches');
});

test('alerts', async ({ app, t, capture }) => {
  await clickAndLoad(app, t('home:tiles.Alerts'));
  await capture('alerts');
  await clickAndLoad(app, 'N3 closed');
  await capture('alerts-reader');
});

test('EHW', async ({ app, t, capture }) => {
  await clickAndLoad(app, t('home:tiles.Ehw'));
  await capture('ehw');
  await clickAndLoad(app, 'Support for police members');
  await capture('ehw-reader');
});

test('social channels', async ({ app, t, capture }) => {
  await clickAndLoad(app, t('home:tiles.Social'));
  await capture('social');
});

for (const [routeName, path, entryName, titleKey] of [
  ['People', 'people', 'Lerato Sample', 'people:withdrawn.title'],
  ['Alerts', 'alerts', 'N3 closed', 'alerts:ended.title'],
]) {
  test(`withdrawn entry of ${path}`, async ({ app, t, capture }) => {
    const listResponse = app.waitForResponse(new RegExp(`/api/${path}\\?`));
    await clickAndLoad(app, t(`home:tiles.${routeName}`));
    await listResponse;
    await app.route(new RegExp(`/api/${path}/[\\da-f-]{36}`), (route) =>
      route.fulfill({ status: 404, json: { code: 'notFound' } }),
    );
    await clickAndLoad(app, entryName);
    // An entry is revalidated once it is stale and the connection returns.
    await app.clock.setSystemTime(Date.now() + 3_600_000);
    await app.context().setOffline(true);
    await expect(app.getByRole('button', { name: t('actions.retry') })).toBeVisible();
    await app.context().setOffline(false);
    await expect(app.getByText(t(titleKey))).toBeVisible();
    await capture(`${path}-withdrawn`);
  });
}
