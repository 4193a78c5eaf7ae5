import type { ComponentType } from 'react';
import * as z from 'zod/mini';

export type ScanInstruction =
  'normal' | 'moveCloseToWall' | 'moveAwayFromWall' | 'slowDown' | 'lowTexture' | 'tooDark';

export const scanFailureSchema = z.enum([
  'trackingLost',
  'interrupted',
  'deviceTooHot',
  'roomTooLarge',
  'internalError',
]);
export type ScanFailure = z.infer<typeof scanFailureSchema>;

export type ScanEvent =
  /** `capturedRoom` is parsed RoomPlan JSON of the room so far. */
  | { type: 'progress'; capturedRoom: unknown }
  | { type: 'instruction'; instruction: ScanInstruction }
  /** The capture has ended. `finish` still returns the partial room. */
  | { type: 'failure'; failure: ScanFailure };

export interface RoomScanner {
  isSupported(): boolean;
  /** The camera and live reconstruction. Mount a new one for each scan. */
  LiveView: ComponentType;
  /** Discards any earlier capture and starts a new one. */
  start(): Promise<void>;
  /** Resolves to parsed RoomPlan JSON, and rejects when nothing was captured. */
  finish(): Promise<unknown>;
  cancel(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addListener(listener: (event: ScanEvent) => void): () => void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
