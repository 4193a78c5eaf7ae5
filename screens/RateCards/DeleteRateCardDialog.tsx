import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAppSelector } from '@/hooks/useStore';
import { selectRateCardJobCount } from '@/redux/selectors/rateCards';
import { selectDefaultRateCard } from '@/redux/selectors/tables';
import type { RateCard } from '@/types/price';
import { formatCount } from '@/utils/formatCount';

interface DeleteRateCardDialogProps {
  card: RateCard;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteRateCardDialog({ card, ...callbacks }: DeleteRateCardDialogProps): ReactNode {
  const jobCount = useAppSelector((state) => selectRateCardJobCount(state, card.id));
  const defaultCard = useAppSelector(selectDefaultRateCard);
  const usage = formatCount(jobCount, 'job uses', 'jobs use');

  return (
    <ConfirmDialog
      title={`Delete “${card.name}”?`}
      message={
        jobCount === 0
          ? 'No job uses this card.'
          : `${usage} this card and will move to “${defaultCard.name}”. Issued quotes do not change.`
      }
      icon="trash-can-outline"
      confirmLabel="Delete rate card"
      isDestructive
      {...callbacks}
    />
  );
}
