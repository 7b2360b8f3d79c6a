import { Platform } from 'react-native';

import type { Adapters } from '@/types/adapters';

import { AndroidDatePicker } from './AndroidDatePicker';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { encryption } from './encryption';
import { createFileAdapter, deleteTemporaryFiles } from './files';
import { IosDatePicker } from './IosDatePicker';
import { location } from './location';
import { createMapAdapter } from './map';
import { photoPicker } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { screenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createDeviceAdapters(sentryDsn: string | undefined): Adapters {
  const crashReporter = createCrashReporter(sentryDsn);
  deleteTemporaryFiles().catch(crashReporter.reportError);

  return {
    map: createMapAdapter(),
    secureStorage,
    encryption,
    files: createFileAdapter(),
    camera,
    photoPicker,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    location,
    screenProtection,
    sharing,
    pushGateway: createPushGateway(),
    crashReporter,
  };
}
