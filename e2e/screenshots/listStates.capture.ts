import { expect, test } from '../support/fixtures';

const FILE_PREFIXES = {
  StationFinder: 'stations',
  Statistics: 'statistics',
  People: 'people',
  Alerts: 'alerts',
  Ehw: 'ehw',
  Social: 'social',
};

async function visitEachList(app, t, onOpen) {
  for (const [routeName, filePrefix] of Object.entries(FILE_PREFIXES)) {
    await app.getByRole('button', { name: t(`home:tiles.${routeName}`), exact: true }).click();
    await onOpen(filePrefix);
    await app.getByRole('button', { name: t('actions.back') }).click();
  }
}

/** Relaunches with an empty cache, and answers every request with `handleRoute`. */
async function reinstallApp(app, handleRoute) {
  await app.route(/\/api\/(?!auth)/, handleRoute);
  await app.addInitScript(() => localStorage.clear());
  await app.reload();
}

test('loading, then offline without a cache', async ({ app, t, capture }) => {
  await reinstallApp(app, () => {});
  await visitEachList(app, t, async (filePrefix) => {
    await expect(app.getByRole('progressbar')).toBeVisible();
    await capture(`${filePrefix}-loading`);
  });
  await app.context().setOffline(true);
  await visitEachList(app, t, async (filePrefix) => {
    await expect(app.getByText(t('states.offlineTitle'))).toBeVisible();
    await capture(`${filePrefix}-offline-uncached`);
  });
});

test('empty', async ({ app, t, capture }) => {
  await reinstallApp(app, (route) => route.fulfill({ json: { items: [] } }));
  await visitEachList(app, t, async (filePrefix) => {
    await expect(app.getByRole('progressbar')).toHaveCount(0);
    await capture(`${filePrefix}-empty`);
  });
});

test('error', async ({ app, t, capture }) => {
  await reinstallApp(app, (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
  await visitEachList(app, t, async (filePrefix) => {
    await expect(app.getByText(t('states.errorTitle'))).toBeVisible();
    await capture(`${filePrefix}-error`);
  });
  await app.getByRole('button', { name: t('home:tiles.ComplaintForm') }).click();
  await expect(app.getByText(t('complaint:station.unavailable'))).toBeVisible();
  await capture('complaint-stations-error');
});

test('offline with a cache', async ({ app, t, capture }) => {
  const retryButton = app.getByRole('button', { name: t('actions.retry') });
  await visitEachList(app, t, async (filePrefix) => {
    await expect(app.getByRole('progressbar')).toHaveCount(0);
    await app.context().setOffline(true);
    await expect(retryButton).toBeVisible();
    await capture(`${filePrefix}-offline`);
    await app.context().setOffline(false);
    await expect(retryButton).toBeHidden();
  });
});
