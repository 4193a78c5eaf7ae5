import { TextInput, View } from 'react-native';

import { UnavailableBilling } from '@/lib/billing/UnavailableBilling';
import type { PermissionStatus } from '@/types/scanner';
import type { DatePickerProps, Services } from '@/types/services';

import { TEST_NOW } from '../builders';
import { MemoryFiles } from './MemoryFiles';
import { MemoryRepository } from './MemoryRepository';

function TextDatePicker({ date, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date" value={date} onChangeText={onSelect} />;
}

function EmptyPdfViewer() {
  return <View accessible aria-label="PDF pages" />;
}

let idCount = 0;

/** Every service but the scanner. A test changes the time by assigning `clock.now`. */
export function createTestServices() {
  const files = new MemoryFiles();
  const clock = { now: new Date(TEST_NOW), getNow: () => clock.now };

  return {
    repository: new MemoryRepository(),
    billing: new UnavailableBilling(),
    cameraPermission: {
      getStatus: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
      request: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    },
    logoPicker: { pickLogo: jest.fn(async (): Promise<string | null> => null) },
    files,
    pdfRenderer: files,
    sharing: files,
    PdfViewer: EmptyPdfViewer,
    datePicker: { presentation: 'inline', Picker: TextDatePicker },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalWarning: jest.fn() },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    locale: { languageTag: 'en-IE', regionCode: 'IE', currencyCode: 'EUR', decimalSeparator: '.' },
    clock,
    createId: () => `id-${(idCount += 1)}`,
  } satisfies Omit<Services, 'roomScanner'>;
}
