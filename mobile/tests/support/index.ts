export { pressHardwareBack, setAppState, setOnline } from './deviceEvents';
export { createFakeDevice, JOHANNESBURG, readDeviceStorage, SAMPLE_PHOTO } from './fakeDevice';
export { pressButton, renderApp } from './renderApp';
