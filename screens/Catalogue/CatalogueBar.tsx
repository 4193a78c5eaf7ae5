import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { VolumeTotal } from '@/components/common/VolumeTotal';
import { SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectRoomVolume } from '@/redux/selectors/items';
import type { RoomReference } from '@/types/job';

import { BoxCounter } from './BoxCounter';

interface CatalogueBarProps {
  reference: RoomReference;
  /** Keeps only the total and Done, to leave space for results above the keyboard. */
  isCompact: boolean;
  onDone(): void;
  onNextRoom(): void;
}

export function CatalogueBar({
  reference,
  isCompact,
  onDone,
  onNextRoom,
}: CatalogueBarProps): ReactNode {
  const volumeM3 = useAppSelector((state) => selectRoomVolume(state, reference));
  return (
    <BottomBar>
      <VolumeTotal label="Room total" volumeM3={volumeM3} />
      {isCompact ? (
        <Button label="Done" style={styles.button} onPress={onDone} />
      ) : (
        <>
          <BoxCounter reference={reference} />
          <View style={styles.buttons}>
            <Button label="Done" variant="secondary" style={styles.button} onPress={onDone} />
            <Button
              label="Next room"
              icon="arrow-right"
              style={styles.button}
              onPress={onNextRoom}
            />
          </View>
        </>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Below the total on a phone, and beside it on a tablet.
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 300, flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
