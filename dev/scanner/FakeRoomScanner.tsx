import { capturedRoomSchema } from '@/domain/scan/capturedRoomSchema';
import type { RoomScanner, ScanEvent } from '@/types/scanner';

import { FakeLiveView } from './FakeLiveView';
import { LIVING_ROOM } from './livingRoom';
import type { ScannerScenario } from './scannerScenario';

const STEP_INTERVAL_MS = 250;
const STEP_COUNT = 16;
const INCIDENT_STEP_INDEX = 6;

/** Returns the first `fraction` of each element list, or invalid input unchanged. */
function sliceRoom(capturedRoom: unknown, fraction: number): unknown {
  const { data } = capturedRoomSchema.safeParse(capturedRoom);
  if (!data) return capturedRoom;

  return Object.fromEntries(
    Object.entries(data).map(([key, elements]) => [
      key,
      elements?.slice(0, Math.round(elements.length * fraction)),
    ]),
  );
}

/**
 * Replays a room in 4 seconds. `finish` returns the whole room at any time, except after a failure,
 * when it returns the part replayed so far.
 */
export function createFakeRoomScanner(getScenario: () => ScannerScenario): RoomScanner {
  const listeners = new Set<(event: ScanEvent) => void>();
  let intervalId: ReturnType<typeof setInterval> | undefined;
  let finalRoom: unknown;

  function emitEvent(event: ScanEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function addListener(listener: (event: ScanEvent) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function replayStep(stepIndex: number, { incident, result }: ScannerScenario): void {
    const capturedRoom = sliceRoom(finalRoom, stepIndex / STEP_COUNT);
    if (result !== 'empty') emitEvent({ type: 'progress', capturedRoom });
    if (stepIndex === STEP_COUNT) clearInterval(intervalId);
    if (stepIndex !== INCIDENT_STEP_INDEX || incident === 'none') return;

    if (incident === 'tooDark') {
      emitEvent({ type: 'instruction', instruction: incident });
    } else {
      clearInterval(intervalId);
      finalRoom = capturedRoom;
      emitEvent({ type: 'failure', failure: incident });
    }
  }

  return {
    isSupported: () => getScenario().hasSensor,
    LiveView: () => <FakeLiveView addListener={addListener} />,
    async start() {
      const scenario = getScenario();
      let stepIndex = 0;
      finalRoom = scenario.capturedRoom ?? LIVING_ROOM;
      clearInterval(intervalId);
      intervalId = setInterval(() => replayStep(++stepIndex, scenario), STEP_INTERVAL_MS);
    },
    async finish() {
      clearInterval(intervalId);
      const { result } = getScenario();
      if (result === 'empty') throw new Error('The scan captured no room.');
      return result === 'malformed' ? { walls: [{ dimensions: null }] } : finalRoom;
    },
    cancel: async () => clearInterval(intervalId),
    addListener,
  };
}
