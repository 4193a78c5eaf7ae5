import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { VolumeTotal } from '@/components/common/VolumeTotal';
import { useFormatter } from '@/components/format/useFormatter';
import { AddRoomSheet } from '@/components/sheets/AddRoomSheet';
import { SPACING } from '@/components/theme';
import { useAddRoom } from '@/hooks/useAddRoom';
import { useAppSelector } from '@/hooks/useStore';
import { selectRoomVolume } from '@/redux/selectors/items';
import { selectRoom } from '@/redux/selectors/jobs';
import type { ScreenProps } from '@/types/navigation';
import type { Room } from '@/types/room';
import type { Formatter } from '@/utils/createFormatter';

import { ItemList } from './ItemList';

function describeRoom({ source, floorAreaM2, ceilingHeightM }: Room, formatter: Formatter): string {
  const parts = [
    source === 'scan' ? 'Scanned' : 'Added by hand',
    floorAreaM2 && formatter.formatArea(floorAreaM2),
    ceilingHeightM && `ceiling ${formatter.formatHeight(ceilingHeightM)}`,
  ];
  // No-break spaces let the subtitle wrap only between its parts.
  return parts.flatMap((part) => (part ? part.replaceAll(' ', '\u00A0') : [])).join(' · ');
}

export function RoomEditorScreen({ navigation, route }: ScreenProps<'RoomEditor'>): ReactNode {
  const { jobId, roomId, isNewScan = false } = route.params;
  const reference = { jobId, roomId };
  const formatter = useFormatter();
  const room = useAppSelector((state) => selectRoom(state, reference));
  const volumeM3 = useAppSelector((state) => selectRoomVolume(state, reference));
  const addRoom = useAddRoom(jobId);
  if (!room) return null;

  return (
    <Screen>
      <ScreenHeader
        title={room.name}
        subtitle={describeRoom(room, formatter)}
        onBack={navigation.goBack}
        actions={
          <IconButton
            variant="header"
            icon="pencil-outline"
            label="Edit room"
            onPress={() => navigation.navigate('RoomDetails', reference)}
          />
        }
      />
      <ItemList key={roomId} jobId={jobId} roomId={roomId} isNewScan={isNewScan} />
      <BottomBar>
        <VolumeTotal label="Room total" volumeM3={volumeM3} />
        <View style={styles.buttons}>
          <Button
            label="Next room"
            shortLabel="Next"
            variant="secondary"
            style={styles.button}
            onPress={addRoom.openQuickSheet}
          />
          <Button
            label="Add items"
            shortLabel="Add"
            style={styles.button}
            onPress={() => navigation.navigate('Catalogue', reference)}
          />
        </View>
      </BottomBar>
      {addRoom.sheetProps && <AddRoomSheet {...addRoom.sheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
