import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/types/services';

import { UnavailableBilling } from './billing/UnavailableBilling';
import { cameraPermission } from './device/cameraPermission';
import { createDatePicker } from './device/createDatePicker';
import { createWakeLock } from './device/createWakeLock';
import { getDeviceLocale } from './device/getDeviceLocale';
import { haptics } from './device/haptics';
import { links } from './device/links';
import { createSharing } from './files/createSharing';
import { fileStorage } from './files/fileStorage';
import { logoPicker } from './files/logoPicker';
import { createPdfRenderer } from './pdf/createPdfRenderer';
import { PdfViewer } from './pdf/PdfViewer';
import { createRoomScanner } from './scanner/createRoomScanner';
import { createRepository } from './storage/createRepository';

export function createDeviceServices(): Services {
  return {
    repository: createRepository(AsyncStorage),
    billing: new UnavailableBilling(),
    roomScanner: createRoomScanner(),
    cameraPermission,
    logoPicker,
    pdfRenderer: createPdfRenderer(),
    PdfViewer,
    files: fileStorage,
    sharing: createSharing(),
    datePicker: createDatePicker(),
    haptics,
    wakeLock: createWakeLock(),
    links,
    locale: getDeviceLocale(),
    clock: { getNow: () => new Date() },
    createId: randomUUID,
  };
}
