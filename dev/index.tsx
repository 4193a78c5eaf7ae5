import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/lib/createDeviceServices';

import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { createFakeRoomScanner } from './scanner/FakeRoomScanner';
import { DEFAULT_SCANNER_SCENARIO } from './scanner/scannerScenario';

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    ...(Platform.OS === 'web' && createBrowserStandIns()),
    roomScanner: createFakeRoomScanner(() => DEFAULT_SCANNER_SCENARIO),
  }),
);
