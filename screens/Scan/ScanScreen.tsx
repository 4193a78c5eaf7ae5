import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/StateMessage';
import { ColorsContext, DARK_COLORS, SCANNER_COLORS } from '@/components/theme';
import { createDefaultRoomName } from '@/domain/inventory/createRoom';
import type { ScanResult } from '@/domain/scan/convertCapturedRoom';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { updateSettings } from '@/redux/slices/tables';
import { addRoom } from '@/redux/thunks/rooms';
import { addScannedRoom } from '@/redux/thunks/scan';
import type { ScreenProps } from '@/types/navigation';

import { CaptureView } from './CaptureView';
import { ScanNotice } from './ScanNotice';
import { ScanTopBar } from './ScanTopBar';
import { UnsavedScanNotice } from './UnsavedScanNotice';
import { useCameraPermission } from './useCameraPermission';

/** Dark in both colour schemes, like the camera image. */
export function ScanScreen(props: ScreenProps<'Scan'>): ReactNode {
  return (
    <ColorsContext value={DARK_COLORS}>
      <View style={styles.screen}>
        <ScanContent {...props} />
      </View>
    </ColorsContext>
  );
}

function ScanContent({ navigation, route }: ScreenProps<'Scan'>): ReactNode {
  const { jobId, roomType } = route.params;
  const { haptics, links } = useServices();
  const dispatch = useAppDispatch();
  const permission = useCameraPermission();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [refusedScan, setRefusedScan] = useState<ScanResult | null>(null);
  const roomName = useAppSelector((state) =>
    createDefaultRoomName(roomType, selectJob(state, jobId)?.rooms ?? []),
  );

  function saveScan(scan: ScanResult): void {
    const roomId = dispatch(addScannedRoom(jobId, roomType, scan));
    if (!roomId) return setRefusedScan(scan);
    haptics.signalSuccess();
    navigation.replace('RoomEditor', { jobId, roomId, isNewScan: true });
  }

  function addManualRoom(): void {
    const roomId = dispatch(addRoom(jobId, roomType));
    if (!roomId) return;
    dispatch(updateSettings({ lastRoomSource: 'manual' }));
    navigation.replace('Catalogue', { jobId, roomId });
  }

  const topBarProps = { roomName, onCancel: navigation.goBack };
  const manualButton = (
    <Button label="Manual" icon="format-list-checks" variant="secondary" onPress={addManualRoom} />
  );

  if (refusedScan) {
    return (
      <UnsavedScanNotice
        {...topBarProps}
        onOpenJob={() => navigation.push('JobDetail', { jobId })}
        onSave={() => saveScan(refusedScan)}
      />
    );
  }
  if (permission === 'pending') {
    return (
      <>
        <ScanTopBar {...topBarProps} />
        <LoadingState label="Waiting for the camera" />
      </>
    );
  }
  if (permission !== 'granted') {
    return (
      <ScanNotice
        {...topBarProps}
        icon="camera-off-outline"
        title="Camera access is off"
        message="Scanning needs the camera. Allow it in Settings, or list the room by hand. No pictures are kept."
      >
        <Button label="Open settings" icon="cog-outline" onPress={links.openAppSettings} />
        {manualButton}
      </ScanNotice>
    );
  }
  return (
    <CaptureView
      key={attemptIndex}
      {...topBarProps}
      manualButton={manualButton}
      onResult={saveScan}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SCANNER_COLORS.background },
});
