import { createFakePushGateway } from '@qapha/preview/adapters/fakePushGateway';
import { webCryptoEncryption } from '@qapha/preview/adapters/webCryptoEncryption';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Blob, Buffer } from 'node:buffer';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A grey JPEG of 1 by 1 pixel. */
export const SAMPLE_PHOTO =
  'data:image/jpeg;base64,/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AR//Z';

export const JOHANNESBURG = { lat: -26.2041, lng: 28.0473 };

/** `permissions[name]` is the current status; a request grants it unless it is `denied`. */
function createFakePermission(permissions, name) {
  return {
    getPermission: jest.fn(async () => permissions[name]),
    requestPermission: jest.fn(async () => {
      if (permissions[name] === 'undetermined') permissions[name] = 'granted';
      return permissions[name];
    }),
  };
}

let testIndex = 0;
afterEach(() => {
  testIndex += 1;
});

/** Never resolves after its test has ended, so that no write lands in the next test's storage. */
function createTestScopedEncryption() {
  const ownerTestIndex = testIndex;
  return {
    ...webCryptoEncryption,
    async encryptText(plaintext, key) {
      const ciphertext = await webCryptoEncryption.encryptText(plaintext, key);
      return testIndex === ownerTestIndex ? ciphertext : new Promise(() => {});
    },
  };
}

function FakeCamera({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO }));
  useEffect(() => onReady(), [onReady]);
  return <View testID="camera" />;
}

// Tests read these two views' props and drive them with `fireEvent(view, 'confirm', date)`.
function FakeMap(props) {
  return <View testID="map" {...props} />;
}

function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** A phone's state, which outlives a launch of the app. */
export function createFakeDevice() {
  const keychain = new Map();
  const files = new Map();
  const permissions = { camera: 'undetermined', location: 'undetermined', push: 'undetermined' };

  const adapters = {
    map: { isAvailable: true, View: FakeMap },
    secureStorage: {
      getItem: jest.fn(async (key) => keychain.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void keychain.set(key, value)),
      removeItem: jest.fn(async (key) => void keychain.delete(key)),
    },
    encryption: createTestScopedEncryption(),
    files: {
      readFile: jest.fn(async (name) => files.get(name) ?? null),
      writeFile: jest.fn(async (name, content) => void files.set(name, content)),
      deleteFile: jest.fn(async (name) => void files.delete(name)),
      listFiles: jest.fn(async () => [...files.keys()]),
      createUploadPart: async (photo) =>
        new Blob([Buffer.from(photo.split(',')[1], 'base64')], { type: 'image/jpeg' }),
    },
    camera: { ...createFakePermission(permissions, 'camera'), View: FakeCamera },
    photoPicker: {
      pickPhotos: jest.fn(async () => [SAMPLE_PHOTO]),
      getPendingPhotos: jest.fn(async () => []),
    },
    DatePicker: FakeDatePicker,
    location: {
      ...createFakePermission(permissions, 'location'),
      getLastKnownPosition: jest.fn(async () => null),
      getCurrentPosition: jest.fn(async () => ({ status: 'found', coordinates: JOHANNESBURG })),
    },
    screenProtection: { setProtected: jest.fn(async () => {}) },
    sharing: { shareText: jest.fn(async () => {}), shareContactCard: jest.fn(async () => {}) },
    pushGateway: createFakePushGateway(createFakePermission(permissions, 'push'), 'push-token'),
    crashReporter: { reportError: jest.fn() },
  };

  return { adapters, keychain, files, permissions };
}

/** Returns every key and value that the phone stores, as stored. */
export async function readDeviceStorage(device) {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return {
    asyncStorage: Object.fromEntries(rows),
    keychain: Object.fromEntries(device.keychain),
    files: Object.fromEntries(device.files),
  };
}
