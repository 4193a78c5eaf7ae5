import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LoadedIllustration } from '@/components/illustrations/LoadedIllustration';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import type { ScreenProps } from '@/types/navigation';

import { describeResult } from './describePlan';
import { RestoreMessage } from './RestoreMessage';
import { RestorePreview } from './RestorePreview';
import { RestoreProgress } from './RestoreProgress';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const { step, chooseFile, previewFile, restoreFile } = useRestoreFlow();

  // An edit on another screen would race with the writes of the restore.
  usePreventRemove(step.name === 'working', () => {});

  return (
    <Screen>
      <ScreenHeader title="Restore or import" onBack={navigation.goBack} />
      {step.name === 'start' && (
        <RestoreMessage
          illustration={<RoomIllustration width={190} />}
          title="Open a Roomtally file"
          message="Choose a backup, or a job that someone sent you. You will see what it adds and replaces before anything changes."
          buttonLabel="Choose file"
          onPress={chooseFile}
        />
      )}
      {step.name === 'working' && <RestoreProgress title={step.title} progress={step.progress} />}
      {step.name === 'refused' && (
        <RestoreMessage
          icon="file-alert-outline"
          tone="danger"
          title={step.problem.title}
          message={`${step.problem.message} Nothing on this device has changed.`}
          buttonLabel="Choose another file"
          onPress={chooseFile}
        />
      )}
      {step.name === 'preview' && (
        <RestorePreview
          plan={step.plan}
          onRestore={(choices) => restoreFile(step.plan, choices)}
          onUpgrade={() => navigation.navigate('Upgrade', { reason: 'jobLimit' })}
          onChooseFile={chooseFile}
        />
      )}
      {step.name === 'stopped' && (
        <RestoreMessage
          {...step.problem}
          icon="alert-circle-outline"
          tone="danger"
          buttonLabel="Try again"
          onPress={() => previewFile(step.file)}
        />
      )}
      {step.name === 'done' && (
        <RestoreMessage
          illustration={<LoadedIllustration width={190} />}
          title={step.plan.file.kind === 'job' ? 'Job imported' : 'Backup restored'}
          message={describeResult(step.plan, step.choices)}
          buttonLabel="Go to jobs"
          onPress={navigation.popToTop}
        />
      )}
    </Screen>
  );
}
