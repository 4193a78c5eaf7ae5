import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { selectJob } from '@/redux/selectors/jobs';
import { selectSettings } from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import { addRoom } from '@/redux/thunks/rooms';
import type { AddRoomSheetProps } from '@/types/addRoom';
import type { RouteParameters } from '@/types/navigation';
import type { RoomSource, RoomType } from '@/types/room';

import { useAppDispatch, useAppSelector } from './useStore';

const ROOM_ROUTE_NAMES: string[] = ['Catalogue', 'RoomEditor'] satisfies (keyof RouteParameters)[];

interface AddRoom {
  /** Opens the full sheet, with `roomType` or a likely type selected. */
  openFullSheet(roomType?: RoomType): void;
  /** Opens the quick sheet, in which one tap on a type continues with the remembered source. */
  openQuickSheet(): void;
  /** Null while the sheet is closed. */
  sheetProps: AddRoomSheetProps | null;
}

export function useAddRoom(jobId: string): AddRoom {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canScan = useAppSelector((state) => selectSettings(state).hasDepthSensor);
  const lastSource = useAppSelector((state) => selectSettings(state).lastRoomSource);
  const hasRooms = useAppSelector((state) => Boolean(selectJob(state, jobId)?.rooms.length));
  const [form, setForm] = useState<AddRoomSheetProps['form'] | null>(null);

  /** Replaces the screens of the previous room, so that Back always leads to the job. */
  function showScreen<Name extends keyof RouteParameters>(
    name: Name,
    params: RouteParameters[Name],
  ): void {
    navigation.dispatch((state) => {
      const jobRoutes = state.routes.filter((route) => !ROOM_ROUTE_NAMES.includes(route.name));
      const routes = [...jobRoutes, { name, params }];
      return CommonActions.reset({ ...state, routes, index: jobRoutes.length });
    });
  }

  function startRoom(roomType: RoomType, source: RoomSource): void {
    setForm(null);
    dispatch(updateSettings({ lastRoomSource: source }));
    if (source === 'scan') {
      showScreen('Scan', { jobId, roomType });
      return;
    }
    const roomId = dispatch(addRoom(jobId, roomType));
    if (roomId !== null) showScreen('Catalogue', { jobId, roomId });
  }

  return {
    openFullSheet: (roomType = hasRooms ? 'bedroom' : 'livingRoom') =>
      setForm({ kind: 'full', roomType }),
    openQuickSheet: () =>
      setForm({ kind: 'quick', source: canScan ? (lastSource ?? 'scan') : 'manual' }),
    sheetProps: form && { form, canScan, onStart: startRoom, onClose: () => setForm(null) },
  };
}
