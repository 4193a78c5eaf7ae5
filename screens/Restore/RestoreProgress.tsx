import type { ComponentProps, ReactNode } from 'react';

import { ProgressCard } from '@/components/cards/ProgressCard';
import { ScreenBody } from '@/components/common/ScreenBody';
import { useWakeLock } from '@/hooks/useWakeLock';

export function RestoreProgress(props: ComponentProps<typeof ProgressCard>): ReactNode {
  useWakeLock();

  return (
    <ScreenBody>
      <ProgressCard {...props} />
    </ScreenBody>
  );
}
