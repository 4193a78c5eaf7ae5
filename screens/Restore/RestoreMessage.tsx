import type { ComponentProps, ReactNode } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StateMessage } from '@/components/common/StateMessage';

interface RestoreMessageProps extends ComponentProps<typeof StateMessage> {
  buttonLabel: string;
  onPress(): void;
}

/** A step with one message and one button. */
export function RestoreMessage({
  buttonLabel,
  onPress,
  ...messageProps
}: RestoreMessageProps): ReactNode {
  return (
    <>
      <ScreenBody>
        <StateMessage {...messageProps} />
      </ScreenBody>
      <BottomBar>
        <Button label={buttonLabel} onPress={onPress} fillsRow />
      </BottomBar>
    </>
  );
}
