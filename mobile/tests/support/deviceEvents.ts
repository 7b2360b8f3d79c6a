import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, BackHandler } from 'react-native';

const networkListeners = new Set();
const appStateListeners = new Set();
const backListeners = new Set();
let isConnected = true;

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
  if (config.baseURL && isConnected) return sendRequest(config);
  throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, config);
};

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

beforeEach(() => {
  isConnected = true;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => subscribe(appStateListeners, listener);
  BackHandler.addEventListener = (_type, listener) => subscribe(backListeners, listener);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected });
    return subscribe(networkListeners, listener).remove;
  });
});

/** Switches the network. While it is off, every request fails as it does in airplane mode. */
export async function setOnline(isOnline) {
  isConnected = isOnline;
  await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
}

export async function setAppState(status) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** Presses Android's Back. Resolves to false when the app would close. */
export async function pressHardwareBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}
