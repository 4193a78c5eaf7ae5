import type { RoomSource, RoomType } from './room';

export interface AddRoomSheetProps {
  /** The full form starts with `roomType` selected, and the quick form with `source`. */
  form: { kind: 'full'; roomType: RoomType } | { kind: 'quick'; source: RoomSource };
  canScan: boolean;
  onStart(roomType: RoomType, source: RoomSource): void;
  onClose(): void;
}
