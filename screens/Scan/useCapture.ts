import { useEffect, useRef, useState } from 'react';

import { convertCapturedRoom, type ScanResult } from '@/domain/scan/convertCapturedRoom';
import { MalformedScanError } from '@/domain/scan/parseCapturedRoom';
import { useServices } from '@/hooks/useServices';
import type { ScanEvent, ScanInstruction } from '@/types/scanner';

import type { ScanProblem } from './scanMessages';

interface Capture {
  /** The room so far, or null while there is nothing to keep. */
  progress: ScanResult | null;
  instruction: ScanInstruction;
  problem: ScanProblem | null;
  isFinishing: boolean;
  finishScan(options: { isPartial: boolean }): Promise<void>;
}

function convertNonEmptyRoom(capturedRoom: unknown): ScanResult {
  const scan = convertCapturedRoom(capturedRoom);
  if (scan.wallCount === 0 && scan.items.length === 0) {
    throw new Error('capturedRoom has no walls and no objects.');
  }
  return scan;
}

/** Runs one capture for as long as the component is mounted. */
export function useCapture(onResult: (scan: ScanResult) => void): Capture {
  const { roomScanner, haptics } = useServices();
  const [progress, setProgress] = useState<ScanResult | null>(null);
  const [instruction, setInstruction] = useState<ScanInstruction>('normal');
  const [problem, setProblem] = useState<ScanProblem | null>(null);
  const [isFinishing, setIsFinishing] = useState(false);
  const phaseRef = useRef<'capturing' | 'finishing' | 'cancelled'>('capturing');

  useEffect(() => {
    function handleEvent(event: ScanEvent): void {
      if (phaseRef.current !== 'capturing') return;
      if (event.type === 'failure') return setProblem(event.failure);
      if (event.type === 'instruction') return setInstruction(event.instruction);
      try {
        setProgress(convertNonEmptyRoom(event.capturedRoom));
      } catch {
        // An unusable update leaves the counts as they are; `finishScan` reports an unusable result.
      }
    }

    phaseRef.current = 'capturing';
    const removeListener = roomScanner.addListener(handleEvent);
    roomScanner.start().catch(() => setProblem('internalError'));
    return () => {
      phaseRef.current = 'cancelled';
      removeListener();
      roomScanner.cancel();
    };
  }, [roomScanner]);

  const isTooDark = instruction === 'tooDark';
  useEffect(() => {
    if (problem || isTooDark) haptics.signalWarning();
  }, [problem, isTooDark, haptics]);

  async function finishScan({ isPartial }: { isPartial: boolean }): Promise<void> {
    if (phaseRef.current !== 'capturing') return;
    phaseRef.current = 'finishing';
    setIsFinishing(true);
    try {
      const scan = convertNonEmptyRoom(await roomScanner.finish());
      if (phaseRef.current === 'finishing') {
        onResult({ ...scan, isPartial: isPartial || scan.isPartial });
      }
    } catch (error) {
      setProgress(null);
      setProblem(error instanceof MalformedScanError ? 'malformedResult' : 'nothingCaptured');
    }
  }

  return { progress, instruction, problem, isFinishing, finishScan };
}
