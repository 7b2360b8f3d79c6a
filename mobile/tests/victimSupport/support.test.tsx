import { startMemoryServer } from '@qapha/dev/memory-server';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { HELPLINES } from '@/config/helplines';

import { pressButton, renderApp, setOnline } from '../support';
import { createAlert } from '../support/publicRecords';

async function openSupportOffline() {
  await setOnline(false);
  const app = await renderApp();
  await pressButton('Support & GBV');
  return app;
}

describe('Support on a first launch without a network', () => {
  test.each([
    [/In danger now/, 'tel:10111'],
    [/Talk to a social worker/, 'tel:0800428428'],
    [/No answer/, 'tel:0800150150'],
  ])('%s dials %s in one tap', async (buttonName, expectedUrl) => {
    await openSupportOffline();

    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('a help section expands to its steps with the time limits filled in', async () => {
    await openSupportOffline();

    await pressButton('After a rape: the first 72 hours');

    expect(screen.getByText(/within 72 hours, and you take it for 28 days/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /After a rape/ })).toBeExpanded();
  });

  test('More numbers lists every bundled helpline', async () => {
    await openSupportOffline();

    await pressButton('More numbers');

    expect(screen.getAllByRole('button', { name: /^Call .+, / })).toHaveLength(
      Object.keys(HELPLINES).length,
    );
  });
});

test('Find victim support opens the finder with its filter set', async () => {
  const app = await openSupportOffline();

  await pressButton(/Find victim support/);

  expect(app.services.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'StationFinder',
    params: { filter: 'victimSupport' },
  });
});

test('a page that staff published is added to the bundled help', async () => {
  const server = await startMemoryServer();
  server.state.alerts = [
    createAlert({ module: 'gbv', title: 'Shelters', body: 'Open all night.' }),
  ];
  try {
    await renderApp({ server });
    await pressButton('Support & GBV');

    await pressButton('Shelters');

    expect(screen.getByText('Open all night.')).toBeOnTheScreen();
  } finally {
    await server.stop();
  }
});
