import type { Adapters } from '@/types/adapters';

import { browserLocation } from './browserLocation';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserFiles, browserKeychain, createStoredPermission } from './browserStorage';
import { DateInputDialog } from './DateInputDialog';
import { DrawnCamera } from './DrawnCamera';
import { DrawnMap } from './DrawnMap';
import { createRelayPushGateway } from './relayPushGateway';
import { showSystemBanner } from './systemBanner';
import { webCryptoEncryption } from './webCryptoEncryption';

export const previewAdapters: Adapters = {
  map: { isAvailable: true, View: DrawnMap },
  secureStorage: browserKeychain,
  encryption: webCryptoEncryption,
  files: browserFiles,
  camera: { ...createStoredPermission('camera'), View: DrawnCamera },
  photoPicker: browserPhotoPicker,
  DatePicker: DateInputDialog,
  location: browserLocation,
  screenProtection: {
    async setProtected(isProtected) {
      document.body.dataset.screenProtected = String(isProtected);
    },
  },
  sharing: {
    shareText: async ({ title, message }) => showSystemBanner('share-sheet', title, message),
    shareContactCard: async ({ title, vCard }) => showSystemBanner('share-sheet', title, vCard),
  },
  pushGateway: createRelayPushGateway(),
  crashReporter: { reportError: console.error },
};
