import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { RADII } from '@/components/theme';
import type { ScanResult } from '@/domain/scan/convertCapturedRoom';
import { useServices } from '@/hooks/useServices';
import { useWakeLock } from '@/hooks/useWakeLock';

import { ElapsedTime } from './ElapsedTime';
import { getHint, PROBLEM_MESSAGES, type ScanMessage } from './scanMessages';
import { ScanNotice } from './ScanNotice';
import { ScanPanel } from './ScanPanel';
import { ScanTopBar, type ScanTopBarProps } from './ScanTopBar';
import { useCapture } from './useCapture';

const FINISHING_HINT: ScanMessage = { icon: 'floor-plan', title: 'Drawing the floor plan' };

/** Keeps the top bar and a strip of the camera in view when large text grows the panel. */
const MIN_CAMERA_HEIGHT = 140;

interface CaptureViewProps extends ScanTopBarProps {
  manualButton: ReactNode;
  onResult(scan: ScanResult): void;
  onRetry(): void;
}

/** One attempt at a scan. A retry mounts a new one. */
export function CaptureView({
  manualButton,
  onResult,
  onRetry,
  ...topBarProps
}: CaptureViewProps): ReactNode {
  const { LiveView } = useServices().roomScanner;
  const { progress, instruction, problem, isFinishing, finishScan } = useCapture(onResult);
  useWakeLock();

  if (problem && !progress) {
    return (
      <ScanNotice {...topBarProps} {...PROBLEM_MESSAGES[problem]}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
        {manualButton}
      </ScanNotice>
    );
  }

  const hint = problem ? PROBLEM_MESSAGES[problem] : getHint(instruction, progress?.wallCount ?? 0);
  const isPartial = problem !== null || instruction === 'tooDark';
  return (
    <>
      {/* The panel does not overlap the camera, whose lower edge holds RoomPlan's miniature model. */}
      <View style={styles.camera}>
        <LiveView />
        <ScanTopBar {...topBarProps}>
          <ElapsedTime isRunning={!problem && !isFinishing} />
        </ScanTopBar>
      </View>
      <ScanPanel hint={isFinishing ? FINISHING_HINT : hint} progress={progress}>
        {isPartial && (
          <Button
            label="Retry"
            variant="secondary"
            isDisabled={isFinishing}
            onPress={onRetry}
            fillsRow
          />
        )}
        <Button
          label={isPartial ? 'Keep partial' : 'Finish'}
          isBusy={isFinishing}
          onPress={() => finishScan({ isPartial })}
          fillsRow
        />
      </ScanPanel>
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    minHeight: MIN_CAMERA_HEIGHT,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
});
