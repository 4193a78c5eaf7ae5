import { createElement } from 'react';
import { StyleSheet } from 'react-native';

import { loadRoomScannerModule, loadRoomScannerView } from '@/modules/room-scanner';
import type { RoomScanner } from '@/types/scanner';

async function rejectUnsupported(): Promise<never> {
  throw new Error('The RoomScanner native module is not linked in this build.');
}

const UNSUPPORTED_SCANNER: RoomScanner = {
  isSupported: () => false,
  LiveView: () => null,
  start: rejectUnsupported,
  finish: rejectUnsupported,
  cancel: async () => {},
  addListener: () => () => {},
};

export function createRoomScanner(): RoomScanner {
  const nativeModule = loadRoomScannerModule();
  if (!nativeModule) return UNSUPPORTED_SCANNER;

  const NativeView = loadRoomScannerView();
  return {
    isSupported: () => nativeModule.isSupported(),
    LiveView: () => createElement(NativeView, { style: StyleSheet.absoluteFill }),
    start: () => nativeModule.start(),
    finish: async () => JSON.parse(await nativeModule.finish()),
    cancel: () => nativeModule.cancel(),
    addListener(listener) {
      const subscriptions = [
        nativeModule.addListener('onProgress', ({ json }) =>
          listener({ type: 'progress', capturedRoom: JSON.parse(json) }),
        ),
        nativeModule.addListener('onInstruction', ({ instruction }) =>
          listener({ type: 'instruction', instruction }),
        ),
        nativeModule.addListener('onFailure', ({ failure }) =>
          listener({ type: 'failure', failure }),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
