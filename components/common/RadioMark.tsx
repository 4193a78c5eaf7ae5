import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" color="warning" />
  ) : (
    <Icon name="circle-outline" color="borderStrong" />
  );
}
