import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/components/format/useFormatter';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { useAppSelector } from '@/hooks/useStore';
import { selectRateCard, selectRateCards } from '@/redux/selectors/tables';
import { getUnitSymbol } from '@/utils/units';

import { SelectField } from './SelectField';

interface RateCardFieldProps {
  rateCardId: string;
  onChange(rateCardId: string): void;
}

export function RateCardField({ rateCardId, onChange }: RateCardFieldProps): ReactNode {
  const { formatRate, unitSystem } = useFormatter();
  const rateCards = useAppSelector(selectRateCards);
  const selectedCard = useAppSelector((state) => selectRateCard(state, rateCardId));
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <SelectField
        label="Rate card"
        icon="chevron-down"
        value={selectedCard.name}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title="Rate card"
          onClose={() => setIsChoosing(false)}
          choices={rateCards.map((card) => ({
            title: card.name,
            subtitle: `${formatRate(card.pricePerM3, 'volumeRate')} per ${getUnitSymbol('volumeRate', unitSystem)}`,
            icon: 'tag-outline',
            isSelected: card.id === selectedCard.id,
            onSelect: () => onChange(card.id),
          }))}
        />
      )}
    </>
  );
}
