import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { i18n } from '@/i18n';
import * as appServices from '@/services/appServices';

import { createFakeDevice } from './fakeDevice';

/** Launches the real app on Home. Without a `server`, every request fails. */
export async function renderApp({ server, device = createFakeDevice() } = {}) {
  const servicesSpy = jest.spyOn(appServices, 'createAppServices');
  const { unmount } = render(<App adapters={device.adapters} apiUrl={server?.url ?? ''} />);
  const services = servicesSpy.mock.results.at(-1).value;
  // After a launch by a notification, the alert may already cover Home.
  await waitFor(() =>
    screen.getByLabelText(i18n.t('home:openMenu'), { includeHiddenElements: true }),
  );

  return {
    device,
    services,
    navigate: (name, params) => act(async () => services.navigationRef.navigate(name, params)),
    getRouteNames: () => services.navigationRef.getRootState().routes.map(({ name }) => name),
    /** Kills the app and launches it again on the same phone. */
    relaunch() {
      unmount();
      return renderApp({ server, device });
    },
  };
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}
