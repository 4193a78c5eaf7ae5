import { useState } from 'react';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppDispatch } from '@/hooks/useStore';
import { applyRestore } from '@/redux/thunks/applyRestore';
import { pickBackupFile, planRestore } from '@/redux/thunks/planRestore';
import type { BackupFile, Progress, ProgressListener } from '@/types/backup';
import type { RestoreChoices, RestorePlan, RestoreProblem } from '@/types/restore';

type RestoreStep =
  | { name: 'start' }
  | { name: 'working'; title: string; progress: Progress }
  | { name: 'refused'; problem: RestoreProblem }
  | { name: 'preview'; plan: RestorePlan }
  | { name: 'stopped'; problem: RestoreProblem; file: BackupFile }
  | { name: 'done'; plan: RestorePlan; choices: RestoreChoices };

interface RestoreFlow {
  step: RestoreStep;
  chooseFile(): void;
  previewFile(file: BackupFile): void;
  restoreFile(plan: RestorePlan, choices: RestoreChoices): void;
}

export function useRestoreFlow(): RestoreFlow {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [runExclusive] = useExclusiveAction((action: () => Promise<void>) => action());

  function createProgressListener(title: string): ProgressListener {
    return (progress) => setStep({ name: 'working', title, progress });
  }

  async function previewFile(file: BackupFile): Promise<void> {
    const onProgress = createProgressListener('Comparing with this device');
    setStep({ name: 'preview', plan: await dispatch(planRestore(file, onProgress)) });
  }

  async function chooseFile(): Promise<void> {
    const result = await dispatch(pickBackupFile(createProgressListener('Checking the file')));
    if (!result) return;
    if ('problem' in result) setStep({ name: 'refused', problem: result.problem });
    else await previewFile(result.file);
  }

  async function restoreFile(plan: RestorePlan, choices: RestoreChoices): Promise<void> {
    const onProgress = createProgressListener('Restoring');
    onProgress({ doneCount: 0, totalCount: 0 });
    const problem = await dispatch(applyRestore(plan, choices, onProgress));
    setStep(
      problem ? { name: 'stopped', problem, file: plan.file } : { name: 'done', plan, choices },
    );
  }

  return {
    step,
    chooseFile: () => runExclusive(chooseFile),
    previewFile: (file) => runExclusive(() => previewFile(file)),
    restoreFile: (plan, choices) => runExclusive(() => restoreFile(plan, choices)),
  };
}
