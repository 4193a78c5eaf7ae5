import { selectRoom } from '@/redux/selectors/jobs';
import { buildJob, buildRoom } from '@/test/builders';
import type { Job } from '@/types/job';
import type { Room } from '@/types/room';

import { launchStore } from './launchStore';

/** Starts the real store on one job with one room. */
export async function launchRoom(roomFields: Partial<Room> = {}, jobFields: Partial<Job> = {}) {
  const room = buildRoom(roomFields);
  const job = buildJob({ ...jobFields, rooms: [room] });
  const { store } = await launchStore({ jobs: [job] });
  const reference = { jobId: job.id, roomId: room.id };
  return { store, reference, getRoom: () => selectRoom(store.getState(), reference)! };
}
