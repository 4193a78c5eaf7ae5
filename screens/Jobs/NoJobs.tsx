import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StateMessage } from '@/components/common/StateMessage';
import { TextButton } from '@/components/common/TextButton';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

import { ExampleRatesRow } from './ExampleRatesRow';
import { UnreadableSettingsNotice } from './UnreadableSettingsNotice';

interface NoJobsProps {
  onNewJob(): void;
  onRestore(): void;
}

export function NoJobs({ onNewJob, onRestore }: NoJobsProps): ReactNode {
  return (
    <ScreenBody>
      <UnreadableSettingsNotice />
      <StateMessage
        illustration={<RoomIllustration />}
        title="No jobs yet – create your first quote"
        message="Walk the home, list each room and hand over a price before you leave."
      >
        <Button variant="accent" icon="plus" label="New job" onPress={onNewJob} />
        <TextButton label="Restore or import" onPress={onRestore} />
      </StateMessage>
      <ExampleRatesRow />
    </ScreenBody>
  );
}
