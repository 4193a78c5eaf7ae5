import type { ReactNode } from 'react';

import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Figures beside the Done button, which stay in view above the keyboard. */
  summary?: ReactNode;
  doneLabel?: string;
  onBack(): void;
  /** Defaults to `onBack`, for a form that saves each change at once. */
  onDone?(): void;
  children: ReactNode;
}

/** A screen of fields with a Done button. */
export function FormScreen({
  summary,
  doneLabel = 'Done',
  onBack,
  onDone = onBack,
  children,
  ...headerProps
}: FormScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader {...headerProps} onBack={onBack} />
      <ScreenBody>{children}</ScreenBody>
      <BottomBar>
        {summary}
        <Button label={doneLabel} onPress={onDone} fillsRow />
      </BottomBar>
    </Screen>
  );
}
