import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

// Each package with native code is replaced by the mock that it ships.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Metro bundles this source. In the CommonJS build, Babel does not recognize the gesture callbacks.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList's own setup file refers to an export that version 2.0.2 lacks. These are its measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Toasts, timeouts and animations advance only when a test advances them.
beforeEach(() => jest.useFakeTimers());

// A console error or warning, such as React's act() warning, fails the test that causes it.
const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(format(...values));
}

function expectNoConsoleMessages() {
  expect(consoleMessages.splice(0)).toEqual([]);
}

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;
afterEach(expectNoConsoleMessages);
afterAll(expectNoConsoleMessages);
afterEach(() => jest.restoreAllMocks());
