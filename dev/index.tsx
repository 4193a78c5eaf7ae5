import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { Platform } from 'react-native';

import { createBrowserFakes } from '@/dev/browser/createBrowserFakes';
import { createDeviceServices } from '@/lib/createDeviceServices';
import type { CameraPermission } from '@/types/scanner';
import type { Services } from '@/types/services';

import { growMultilineFields } from './browser/growMultilineFields';
import { reportFontScale } from './browser/reportFontScale';
import { suppressClickAfterDrag } from './browser/suppressClickAfterDrag';
import { DevApp } from './DevApp';
import { loadScenarioStore } from './scenario/loadScenarioStore';

/** The fake scanner uses no camera, so a browser need not prompt for one. */
const GRANTED_PERMISSION: CameraPermission = {
  getStatus: async () => 'granted',
  request: async () => 'granted',
};

const services: Services = {
  ...createDeviceServices(),
  ...(Platform.OS === 'web' && {
    ...createBrowserFakes(),
    cameraPermission: GRANTED_PERMISSION,
  }),
};
const storePromise = loadScenarioStore(AsyncStorage);

if (Platform.OS === 'web') {
  growMultilineFields();
  reportFontScale();
  suppressClickAfterDrag();
}

registerRootComponent(() => (
  <Suspense>
    <DevApp services={services} storePromise={storePromise} />
  </Suspense>
));
