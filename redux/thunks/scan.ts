import { copyRoom } from '@/domain/inventory/copyRoom';
import { createRoom } from '@/domain/inventory/createRoom';
import type { ScanResult } from '@/domain/scan/convertCapturedRoom';
import type { AppThunk } from '@/redux/types';
import type { RoomType } from '@/types/room';

import { addRoom } from './rooms';

/** Appends `scan` as a room. Returns its id, or null when the job is at a limit. */
export function addScannedRoom(
  jobId: string,
  type: RoomType,
  scan: ScanResult,
): AppThunk<string | null> {
  return (dispatch, _getState, { createId }) => {
    // The copy replaces the item ids, which are unique only within the scan.
    const { items, floorPlan } = copyRoom({ ...createRoom('scan', type, []), ...scan }, createId);
    return dispatch(
      addRoom(jobId, type, {
        source: 'scan',
        floorAreaM2: scan.floorAreaM2,
        ceilingHeightM: scan.ceilingHeightM,
        isPartialScan: scan.isPartial,
        floorPlan,
        items,
      }),
    );
  };
}
