import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';

interface SettingsFormProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Figures beside the Done button, which stay in view above the keyboard. */
  summary?: ReactNode;
  onBack(): void;
  /** Defaults to `onBack`, for a form that saves each change at once. */
  onDone?(): void;
  children: ReactNode;
}

export function SettingsForm({
  summary,
  onBack,
  onDone = onBack,
  children,
  ...headerProps
}: SettingsFormProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader {...headerProps} onBack={onBack} />
      <ScreenBody>{children}</ScreenBody>
      <BottomBar>
        {summary}
        <Button label="Done" onPress={onDone} style={styles.done} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ done: { flexGrow: 1 } });
