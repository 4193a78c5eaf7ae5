import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { Stepper } from '@/components/fields/Stepper';
import { useFormatter } from '@/components/format/useFormatter';
import { BOX_COUNT_FIELDS, BOX_LABELS, formatBoxCount } from '@/domain/inventory/boxes';
import { getBoxRowId } from '@/domain/inventory/checklistRows';
import { calculateBoxesVolume } from '@/domain/inventory/volume';
import { useBoxCounter } from '@/hooks/useRoomCounters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTickRestore } from '@/hooks/useTickRestore';
import { selectBoxCounts } from '@/redux/selectors/items';
import { selectBoxSizes } from '@/redux/selectors/tables';
import { updateRoom } from '@/redux/thunks/rooms';
import type { RoomReference } from '@/types/job';
import { RANGES } from '@/types/limits';
import { BOX_SIZES } from '@/types/room';

export function BoxesSection({ reference }: { reference: RoomReference }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatVolume } = useFormatter();
  // Not the whole room, so that an edit of an item does not render the steppers.
  const boxCounts = useAppSelector((state) => selectBoxCounts(state, reference), shallowEqual);
  const boxSizes = useAppSelector(selectBoxSizes);
  const { count, estimatedCount, onAdd } = useBoxCounter(reference);
  const restoreTicks = useTickRestore(reference.jobId);
  if (!boxCounts) return null;

  const estimate = formatBoxCount(estimatedCount);
  const total = `${formatBoxCount(count)}, ${formatVolume(calculateBoxesVolume(boxCounts, boxSizes))}. `;

  return (
    <Section
      title="Boxes"
      action={count === 0 && <TextButton icon="plus" label={`Add ${estimate}`} onPress={onAdd} />}
      footnote={`${count > 0 ? total : ''}A room like this needs about ${estimate}.`}
    >
      <Card>
        {BOX_SIZES.map((size) => (
          <Stepper
            key={size}
            label={BOX_LABELS[size]}
            hint={`${formatVolume(boxSizes[size])} each`}
            value={boxCounts[BOX_COUNT_FIELDS[size]]}
            range={RANGES.boxCount}
            onChange={(boxCount) => {
              const isSaved = dispatch(
                updateRoom(reference, { [BOX_COUNT_FIELDS[size]]: boxCount }),
              );
              restoreTicks(getBoxRowId(reference.roomId, size));
              return isSaved;
            }}
          />
        ))}
      </Card>
    </Section>
  );
}
