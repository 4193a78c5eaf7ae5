import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { NumberField } from '@/components/fields/NumberField';
import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { BOX_LABELS } from '@/domain/inventory/boxes';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBoxSizes } from '@/redux/selectors/tables';
import { setBoxSizes } from '@/redux/slices/tables';
import { RANGES } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';
import { BOX_SIZES, type BoxSize } from '@/types/room';

const BOX_HINTS: Record<BoxSize, string> = {
  small: 'Books, tins and tools',
  medium: 'Kitchenware, toys and clothes',
  large: 'Bedding, cushions and lampshades',
};

export function BoxSizesScreen({ navigation }: ScreenProps<'BoxSizes'>): ReactNode {
  const dispatch = useAppDispatch();
  const boxSizes = useAppSelector(selectBoxSizes);
  // As a key, it remounts the fields, which discards the draft of the focused one.
  const [resetCount, setResetCount] = useState(0);
  const isCustomized = BOX_SIZES.some((size) => boxSizes[size] !== DEFAULT_BOX_SIZES[size]);

  function resetBoxSizes(): void {
    dispatch(setBoxSizes(DEFAULT_BOX_SIZES));
    setResetCount(resetCount + 1);
  }

  return (
    <FormScreen title="Box volumes" onBack={navigation.goBack}>
      <Section
        title="Volume of one box"
        footnote="Every job uses these volumes. Issued quotes do not change."
      >
        <Card key={resetCount}>
          {BOX_SIZES.map((size, index) => (
            <NumberField
              key={size}
              label={BOX_LABELS[size]}
              hint={BOX_HINTS[size]}
              value={boxSizes[size]}
              measure="volume"
              range={RANGES.boxVolumeM3}
              decimalCount={3}
              isLast={index === BOX_SIZES.length - 1}
              onChange={(volumeM3) => dispatch(setBoxSizes({ ...boxSizes, [size]: volumeM3 }))}
            />
          ))}
        </Card>
      </Section>
      {isCustomized && (
        <TextButton label="Use standard volumes" icon="restore" onPress={resetBoxSizes} />
      )}
    </FormScreen>
  );
}
