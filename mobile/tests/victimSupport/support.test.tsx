import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { HELPLINES } from '@/config/helplines';

import { pressButton, renderApp, setOnline } from '../support';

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
