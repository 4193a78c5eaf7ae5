import { requireOptionalNativeModule } from 'expo';

import { createRoomScanner } from '@/lib/scanner/createRoomScanner';

jest.mock('expo', () => ({
  requireOptionalNativeModule: jest.fn(),
  requireNativeView: () => 'RoomScannerView',
}));

function linkNativeModule() {
  const listeners = new Map<string, (event: object) => void>();
  jest.mocked(requireOptionalNativeModule).mockReturnValue({
    finish: async () => '{"walls":[]}',
    addListener(eventName: string, listener: (event: object) => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  return listeners;
}

it('is unsupported when the native module is not linked', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(createRoomScanner().isSupported()).toBe(false);
});

it('parses the JSON of a finished scan', async () => {
  linkNativeModule();

  await expect(createRoomScanner().finish()).resolves.toEqual({ walls: [] });
});

it.each([
  ['onProgress', { json: '{"walls":[]}' }, { type: 'progress', capturedRoom: { walls: [] } }],
  ['onInstruction', { instruction: 'tooDark' }, { type: 'instruction', instruction: 'tooDark' }],
  ['onFailure', { failure: 'interrupted' }, { type: 'failure', failure: 'interrupted' }],
])('forwards %s', (eventName, payload, expectedEvent) => {
  const nativeListeners = linkNativeModule();
  const listener = jest.fn();
  createRoomScanner().addListener(listener);

  nativeListeners.get(eventName)?.(payload);

  expect(listener).toHaveBeenCalledWith(expectedEvent);
});

it('removes every native subscription with the listener', () => {
  const nativeListeners = linkNativeModule();

  createRoomScanner().addListener(jest.fn())();

  expect(nativeListeners.size).toBe(0);
});
