import { screen } from '@testing-library/react-native';

import { buildJob, buildRoom, buildSettings } from '@/test/builders';
import type { Room } from '@/types/room';
import type { Settings } from '@/types/settings';

import { readStoredJob } from './readStoredJobs';
import { flushUpdates, openJob, pressControl, renderApp } from './renderApp';

/** Launches the app on one job with one room, and opens its Room Editor. */
export async function renderRoom(roomFields: Partial<Room> = {}, settings: Partial<Settings> = {}) {
  const room = buildRoom(roomFields);
  const job = buildJob({ rooms: [room] });
  const app = await renderApp({ jobs: [job], settings: buildSettings(settings) });
  await openJob();
  await pressControl(new RegExp(`^${room.name}`));

  async function readStoredItems() {
    await flushUpdates();
    return (await readStoredJob(app.repository, job.id)).rooms[0]?.items;
  }

  return { ...app, readStoredItems };
}

export function expectRoomTotal(volume: string) {
  expect(screen.getByRole('status')).toHaveAccessibleName(`Room total ${volume}`);
}
