import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';

const TEXTS = {
  startup: {
    title: 'Could not open your jobs',
    message:
      'Nothing has been changed or deleted. Check that the device has free space, then try again.',
    action: 'Retry',
  },
  render: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your jobs are still on this device.',
    action: 'Back to jobs',
  },
};

interface RecoveryScreenProps {
  failure: keyof typeof TEXTS;
  onRecover(): void;
}

export function RecoveryScreen({ failure, onRecover }: RecoveryScreenProps): ReactNode {
  const { title, message, action } = TEXTS[failure];

  return (
    <Screen>
      <ScreenHeader title="Roomtally" />
      <ScreenBody>
        <StateMessage icon="alert-circle-outline" tone="danger" title={title} message={message}>
          <Button label={action} icon="refresh" onPress={onRecover} />
        </StateMessage>
      </ScreenBody>
    </Screen>
  );
}
