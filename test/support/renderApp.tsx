import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createApp } from '@/app/createApp';
import { createFakeRoomScanner } from '@/dev/scanner/FakeRoomScanner';
import { DEFAULT_SCANNER_SCENARIO, type ScannerScenario } from '@/dev/scanner/scannerScenario';
import { createTestServices } from '@/test/fakes/createTestServices';
import type { Services } from '@/types/services';

import { seedRepository, type StoredData } from './seedRepository';

interface RenderOptions<Overrides> extends StoredData {
  services?: Overrides;
  scanner?: Partial<ScannerScenario>;
}

async function launchApp(services: Services) {
  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(screen.queryByLabelText('Opening Roomtally')).toBeNull());
  await flushUpdates();
}

/** Launches the real app, with its navigator and store, on fake services. */
export async function renderApp<Overrides extends Partial<Services> = object>({
  services: overrides,
  scanner,
  ...storedData
}: RenderOptions<Overrides> = {}) {
  const services = {
    ...createTestServices(),
    roomScanner: createFakeRoomScanner(() => ({ ...DEFAULT_SCANNER_SCENARIO, ...scanner })),
    ...(overrides as Overrides),
  };
  await seedRepository(services.repository, storedData);
  await launchApp(services);

  /** Ends the app and launches a new one on the same services. */
  async function restartApp() {
    await flushUpdates();
    screen.unmount();
    await launchApp(services);
  }

  return { ...services, restartApp };
}

/** Lets pending promises and zero-delay timers run. */
export async function flushUpdates() {
  await advanceTime(50);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessible name. The last match is the one on top. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1)!);
  await flushUpdates();
}

/** Presses a button twice before React renders again, as a fast double tap does. */
export async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

/** Replaces the text of a field, and leaves the field focused. */
export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await flushUpdates();
}

export async function leaveField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushUpdates();
}

/** Opens Job Detail from Jobs. */
export async function openJob(customerName = 'Lena Hartmann') {
  await pressControl(new RegExp(`^${customerName}`));
}

export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([, listener], index) => {
      const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
      if (!isRemoved) listener(state);
    });
  });
  await flushUpdates();
}
