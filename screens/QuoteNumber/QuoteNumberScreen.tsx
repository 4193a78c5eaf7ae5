import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormScreen } from '@/components/common/FormScreen';
import { Notice } from '@/components/common/Notice';
import { NumberField } from '@/components/fields/NumberField';
import { formatQuoteNumber } from '@/domain/quote/quoteNumber';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectNextQuoteNumber } from '@/redux/selectors/tables';
import { raiseNextQuoteNumber } from '@/redux/thunks/settings';
import { MAX_QUOTE_NUMBER } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

/** Unlike other settings, the number is saved only after a confirmation: it cannot be lowered. */
export function QuoteNumberScreen({ navigation }: ScreenProps<'QuoteNumber'>): ReactNode {
  const dispatch = useAppDispatch();
  const storedNumber = useAppSelector(selectNextQuoteNumber);
  const [draftNumber, setDraftNumber] = useState(storedNumber);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmOrClose(): void {
    if (draftNumber === storedNumber) navigation.goBack();
    else setIsConfirming(true);
  }

  return (
    <FormScreen title="Quote numbers" onBack={navigation.goBack} onDone={confirmOrClose}>
      <Card>
        <NumberField
          label="Next quote number"
          hint="Raise it to carry on from your own numbering"
          value={draftNumber}
          range={{ min: storedNumber, max: MAX_QUOTE_NUMBER }}
          decimalCount={0}
          autoFocus
          isLast
          onChange={setDraftNumber}
        />
      </Card>
      <Notice
        tone="info"
        icon="information-outline"
        title="It can only go up"
        message="That way no two quotes get the same number. Nothing changes until you tap Done and confirm."
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Continue from ${formatQuoteNumber(draftNumber)}?`}
          message={`Your next quote would have been ${formatQuoteNumber(storedNumber)}. You cannot lower the number afterwards.`}
          icon="pound"
          confirmLabel="Raise number"
          onConfirm={() => {
            setIsConfirming(false);
            dispatch(raiseNextQuoteNumber(draftNumber));
            navigation.goBack();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
