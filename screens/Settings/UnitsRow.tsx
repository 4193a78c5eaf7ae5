import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { useSettings } from '@/hooks/useSettings';
import { unitSystemSchema, type UnitSystem } from '@/types/primitives';

const UNIT_LABELS: Record<UnitSystem, { title: string; subtitle: string }> = {
  metric: { title: 'Metric', subtitle: 'cm, m³, km, kg' },
  imperial: { title: 'Imperial', subtitle: 'in, cu ft, mi, lb' },
};

export function UnitsRow(): ReactNode {
  const [settings, changeSettings] = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const { title, subtitle } = UNIT_LABELS[settings.unitSystem];

  return (
    <>
      <ListRow
        icon="ruler"
        title="Units"
        subtitle={`${title} · ${subtitle}`}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title="Units"
          choices={unitSystemSchema.options.map((unitSystem) => ({
            ...UNIT_LABELS[unitSystem],
            isSelected: unitSystem === settings.unitSystem,
            onSelect: () => changeSettings({ unitSystem }),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
