import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { NameField } from '@/components/fields/NameField';
import { NumberField } from '@/components/fields/NumberField';
import { RoomTypeChips } from '@/components/fields/RoomTypeChips';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRoom } from '@/redux/selectors/jobs';
import { showToast } from '@/redux/slices/toast';
import { deleteRoom, duplicateRoom, setRoomType, updateRoom } from '@/redux/thunks/rooms';
import { RANGES } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

const MEASUREMENTS = [
  { field: 'floorAreaM2', label: 'Floor area', measure: 'area' },
  { field: 'ceilingHeightM', label: 'Ceiling height', measure: 'height' },
] as const;

export function RoomDetailsScreen({ navigation, route }: ScreenProps<'RoomDetails'>): ReactNode {
  const reference = route.params;
  const dispatch = useAppDispatch();
  const room = useAppSelector((state) => selectRoom(state, reference));
  if (!room) return null;

  function openCopy(): void {
    const roomId = dispatch(duplicateRoom(reference));
    if (roomId === null) return;
    dispatch(showToast({ message: 'Room duplicated', tone: 'success' }));
    navigation.popTo('RoomEditor', { jobId: reference.jobId, roomId });
  }

  function deleteAndLeave(): void {
    navigation.popTo('JobDetail', { jobId: reference.jobId });
    dispatch(deleteRoom(reference));
  }

  return (
    <FormScreen title="Room details" subtitle={room.name} onBack={navigation.goBack}>
      <Card>
        <NameField
          label="Room name"
          value={room.name}
          onChange={(name) => dispatch(updateRoom(reference, { name }))}
        />
        {MEASUREMENTS.map(({ field, label, measure }) => (
          <NumberField
            key={field}
            label={label}
            measure={measure}
            value={room[field]}
            range={RANGES[field]}
            decimalCount={2}
            isLast={field === 'ceilingHeightM'}
            onChange={(value) => dispatch(updateRoom(reference, { [field]: value }))}
            onClear={() => dispatch(updateRoom(reference, { [field]: null }))}
          />
        ))}
      </Card>
      <Section title="Type" footnote="The type and the floor area set the box estimate.">
        <RoomTypeChips
          selectedType={room.type}
          onSelect={(type) => dispatch(setRoomType(reference, type))}
        />
      </Section>
      <RowGroup>
        <ListRow icon="content-copy" title="Duplicate room" trailing={null} onPress={openCopy} />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title="Delete room"
          trailing={null}
          onPress={deleteAndLeave}
        />
      </RowGroup>
    </FormScreen>
  );
}
