import type { ReactNode } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';

/** The bottom bar of a list whose main action adds an entry. */
export function AddBar({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <BottomBar>
      <Button label={label} icon="plus" onPress={onPress} fillsRow />
    </BottomBar>
  );
}
