import { TextInput, View } from 'react-native';

import { UnavailableBilling } from '@/lib/billing/UnavailableBilling';
import type { PermissionStatus } from '@/types/scanner';
import type { DatePickerProps, Services } from '@/types/services';

import { createBaseServices } from './createBaseServices';

function TextDatePicker({ date, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date" value={date} onChangeText={onSelect} />;
}

function EmptyPdfViewer() {
  return <View accessible aria-label="PDF pages" />;
}

/** Returns a fake of every service but the scanner. */
export function createTestServices() {
  const baseServices = createBaseServices();

  return {
    ...baseServices,
    billing: new UnavailableBilling(),
    cameraPermission: {
      getStatus: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
      request: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    },
    logoPicker: { pickLogo: jest.fn(async (): Promise<string | null> => null) },
    pdfRenderer: baseServices.files,
    sharing: baseServices.files,
    PdfViewer: EmptyPdfViewer,
    datePicker: { presentation: 'inline', Picker: TextDatePicker },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalWarning: jest.fn() },
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openAppSettings: jest.fn(async () => {}),
    },
  } satisfies Omit<Services, 'roomScanner'>;
}
