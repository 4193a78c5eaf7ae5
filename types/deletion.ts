import type { Item } from './item';
import type { Job, RoomReference } from './job';
import type { Room } from './room';

interface DeletionContext extends RoomReference {
  /** Index that the removed value had in its list. */
  index: number;
  /** The ticks of the removed checklist rows. */
  ticks: Job['ticks'];
}

/** What Undo needs to restore a deleted item or room. */
export type Deletion =
  | (DeletionContext & { kind: 'item'; item: Item })
  | (DeletionContext & { kind: 'room'; room: Room });
