import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardSegment } from '@/components/common/CardSegment';
import { ListRow } from '@/components/common/ListRow';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { useFormatter } from '@/components/format/useFormatter';
import { CONTENT_COLUMN, createStyles } from '@/components/theme';
import { ROOM_TYPES } from '@/data/roomTypes';
import { countBoxes, formatBoxCount } from '@/domain/inventory/boxes';
import { calculateRoomVolume, countPieces } from '@/domain/inventory/volume';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBoxSizes } from '@/redux/selectors/tables';
import { deleteRoom } from '@/redux/thunks/rooms';
import type { Navigation } from '@/types/navigation';
import type { Room } from '@/types/room';
import { formatCount } from '@/utils/formatCount';

import { FloorPlanThumbnail } from './FloorPlanThumbnail';

interface RoomRowProps {
  jobId: string;
  room: Room;
  isFirst: boolean;
  isLast: boolean;
}

function describeContents(room: Room): string {
  const boxCount = countBoxes(room);
  const itemCount = countPieces([room]) - boxCount;
  const items = itemCount === 0 ? 'No items' : formatCount(itemCount, 'item');
  return `${items} · ${boxCount === 0 ? 'no boxes' : formatBoxCount(boxCount)}`;
}

export const RoomRow = memo(function RoomRow({
  jobId,
  room,
  isFirst,
  isLast,
}: RoomRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const { formatVolume } = useFormatter();
  const boxSizes = useAppSelector(selectBoxSizes);
  const reference = { jobId, roomId: room.id };

  return (
    <View style={styles.column}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <SwipeToDelete
          rowId={room.id}
          label={`Delete ${room.name}`}
          onDelete={() => dispatch(deleteRoom(reference))}
        >
          <View style={styles.opaqueBackground}>
            <ListRow
              title={room.name}
              subtitle={describeContents(room)}
              icon={ROOM_TYPES[room.type].icon}
              leading={
                room.floorPlan && <FloorPlanThumbnail plan={room.floorPlan} items={room.items} />
              }
              trailing={
                <AppText variant="strong" isNumeric>
                  {formatVolume(calculateRoomVolume(room, boxSizes))}
                </AppText>
              }
              onPress={() => navigation.navigate('RoomEditor', reference)}
            />
          </View>
        </SwipeToDelete>
      </CardSegment>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  column: CONTENT_COLUMN,
  opaqueBackground: { backgroundColor: colors.surface },
}));
