import type { ReactNode } from 'react';

import { ChoiceSheet, type Choice } from '@/components/sheets/ChoiceSheet';
import { useAppDispatch } from '@/hooks/useStore';
import { setDefaultRateCard } from '@/redux/thunks/rateCards';
import type { RateCard } from '@/types/price';

interface RateCardMenuProps {
  card: RateCard;
  onDuplicate(): void;
  onDelete(): void;
  onClose(): void;
}

export function RateCardMenu({
  card,
  onDuplicate,
  onDelete,
  onClose,
}: RateCardMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const duplicate: Choice = { title: 'Duplicate', icon: 'content-copy', onSelect: onDuplicate };
  const makeDefault: Choice = {
    title: 'Make default',
    subtitle: 'For new jobs. Existing jobs keep their card.',
    icon: 'star-outline',
    onSelect: () => dispatch(setDefaultRateCard(card.id)),
  };
  const remove: Choice = {
    title: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onSelect: onDelete,
  };

  return (
    <ChoiceSheet
      title={card.name}
      choices={card.isDefault ? [duplicate] : [makeDefault, duplicate, remove]}
      onClose={onClose}
    />
  );
}
