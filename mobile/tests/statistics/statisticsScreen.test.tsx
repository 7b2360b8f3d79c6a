import { startMemoryServer } from '@qapha/dev/memory-server';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, setOnline } from '../support';
import { waitUntilPersisted } from '../support/publicCache';
import { createSeries } from '../support/publicRecords';

let server;

beforeEach(async () => {
  server = await startMemoryServer();
});
afterEach(() => server.stop());

async function openStatistics(...seriesList) {
  server.state.stats = seriesList.flat();
  const app = await renderApp({ server });
  await app.navigate('Statistics');
  return app;
}

function createStationSeries(region, counts) {
  return createSeries(counts, { regionLevel: 'station', region, category: 'Arson' });
}

test('opens on national murder in the two latest years', async () => {
  await openStatistics(
    createSeries([1, 2], { category: 'Arson' }),
    createSeries([27_621, 24_692, 23_096]),
  );
  for (const text of ['−6.5%', '1,596 fewer', '24,692', '23,096', /^Murder recorded in South/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('shows n/a for a prior count of 0', async () => {
  await openStatistics(createSeries([0, 3]));
  expect(await screen.findByText('n/a (no prior records)')).toBeOnTheScreen();
});

test('compares the chosen periods', async () => {
  await openStatistics(createSeries([100, 200, 150]));
  await pressButton('From, 2021/22');
  await pressButton('2020/21', 'radio');
  expect(await screen.findByText('+50.0%')).toBeOnTheScreen();
});

test('offers only the levels that have data', async () => {
  await openStatistics(createStationSeries('Nyanga', [200, 150]));
  await screen.findByText('Arson recorded at Nyanga');
  expect(screen.queryByText('National')).toBeNull();
});

test('finds a station by search', async () => {
  const app = await openStatistics(
    createStationSeries('Athlone', [1, 2]),
    createStationSeries('Nyanga', [200, 150]),
  );
  await screen.findByText('+100.0%');
  await waitUntilPersisted(app);
  await pressButton('Station, Athlone');
  fireEvent.changeText(screen.getByLabelText('Search'), 'nyan');
  expect(screen.queryByRole('radio', { name: 'Athlone' })).toBeNull();
  await pressButton('Nyanga', 'radio');
  expect(await screen.findByText('−25.0%')).toBeOnTheScreen();
});

test('labels the period that is a sum of stations', async () => {
  await openStatistics(createSeries([1], { isSum: true }), createSeries([2], { firstYear: 2021 }));
  const source = 'Source: Sample records. Published 22 May 2026.';
  const expectedNote = `2020/21 · Sum of station figures. ${source} 2021/22 · ${source}`;
  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
});

test('scrolls a chart of 21 periods', async () => {
  await openStatistics(createSeries(Array(21).fill(100), { firstYear: 2005 }));
  const chart = await screen.findByTestId('timeline-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 276 } } });
  expect(await screen.findByText('Swipe sideways to see all 21 years')).toBeOnTheScreen();
});

test('the table gives every count, and no figure for a missing one', async () => {
  await openStatistics(createSeries([1234, undefined, 0]));
  await pressButton('Show as table');
  const rows = screen.getAllByRole('listitem');
  expect(rows[0]).toHaveTextContent('2022/230');
  expect(rows[1]).toHaveTextContent('2021/22No figure');
  expect(rows[2]).toHaveTextContent('2020/211,234');
});

test('says when nothing is published', async () => {
  await openStatistics();
  expect(await screen.findByText('No figures yet')).toBeOnTheScreen();
});

test('recovers from a server error with Retry', async () => {
  server.refuseNextRequest('GET /stats/categories', 500, 'internal');
  await openStatistics(createSeries([200, 150]));
  await pressButton('Retry');
  expect(await screen.findByText('−25.0%')).toBeOnTheScreen();
});

test('shows cached figures offline after a relaunch', async () => {
  const firstLaunch = await openStatistics(createSeries([200, 150]));
  await screen.findByText('−25.0%');
  await waitUntilPersisted(firstLaunch);
  await setOnline(false);

  await (await firstLaunch.relaunch()).navigate('Statistics');
  expect(await screen.findByText('−25.0%')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
});
