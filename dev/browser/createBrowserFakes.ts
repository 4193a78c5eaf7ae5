import type { Services } from '@/types/services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { createBrowserFiles } from './createBrowserFiles';

type BrowserFakes = Pick<
  Services,
  'pdfRenderer' | 'PdfViewer' | 'files' | 'sharing' | 'datePicker' | 'links' | 'haptics'
>;

function skipVibration(): void {}

/**
 * Replaces the device services that fail in a browser. The logo picker and wake lock work there.
 */
export function createBrowserFakes(): BrowserFakes {
  return {
    ...createBrowserFiles(),
    PdfViewer: BrowserPdfViewer,
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    // Following a `tel:` link opens a system prompt that blocks the page.
    links: {
      openUrl: async (url) => console.info(`openUrl: ${url}`),
      openAppSettings: async () => console.info('openAppSettings'),
    },
    // Chromium logs an error for a vibration before the first tap.
    haptics: {
      signalSelection: skipVibration,
      signalSuccess: skipVibration,
      signalWarning: skipVibration,
    },
  };
}
