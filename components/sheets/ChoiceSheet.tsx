import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';

import { Sheet } from './Sheet';

export interface Choice extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isSelected'
> {
  onSelect(): void;
}

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  onClose(): void;
}

/** A sheet of actions or options. Selecting one closes the sheet first. */
export function ChoiceSheet({ title, choices, onClose }: ChoiceSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {choices.map(({ onSelect, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            trailing={null}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
