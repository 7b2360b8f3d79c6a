import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { App } from '@/App';
import { i18n } from '@/i18n';
import * as appServices from '@/services/appServices';

import { isNetworkConnected } from './deviceEvents';
import { createFakeDevice } from './fakeDevice';

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs on real timers and sockets, so most of its updates happen outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Query's garbage-collection timers would keep the process alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

const sendRequest = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  if (config.baseURL && isNetworkConnected()) return sendRequest(config);
  throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, config);
};

/** Launches the real app on Home. Without a `server`, every request fails. */
export async function renderApp({ server, device = createFakeDevice() } = {}) {
  const servicesSpy = jest.spyOn(appServices, 'createAppServices');
  const { unmount } = render(<App adapters={device.adapters} apiUrl={server?.url ?? ''} />);
  const services = servicesSpy.mock.results.at(-1).value;
  await waitFor(() => screen.getByRole('button', { name: i18n.t('home:openMenu') }));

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
