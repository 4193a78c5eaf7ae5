import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { FileStorage, LogoPicker, PdfRenderer, PdfViewer, Sharing } from './files';
import type { Repository } from './repository';
import type { CameraPermission, RoomScanner } from './scanner';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
}

export interface Clock {
  getNow(): Date;
}

export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  date: string;
  /** Called with each date that the user selects. */
  onSelect(date: string): void;
  /** Called when a `dialog` picker closes without a selection. */
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * An `inline` picker needs a container with Set and Clear. A `dialog` opens when it is mounted.
   */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
  signalWarning(): void;
}

export interface WakeLock {
  /** Keeps the screen on, and returns the function that releases the lock. */
  acquire(): () => void;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Everything that the app needs from the device. Each entry point builds one for `createApp`. */
export interface Services {
  repository: Repository;
  billing: Billing;
  roomScanner: RoomScanner;
  cameraPermission: CameraPermission;
  logoPicker: LogoPicker;
  pdfRenderer: PdfRenderer;
  PdfViewer: PdfViewer;
  files: FileStorage;
  sharing: Sharing;
  datePicker: DatePicker;
  haptics: Haptics;
  wakeLock: WakeLock;
  links: Links;
  locale: DeviceLocale;
  clock: Clock;
  createId(): string;
}
