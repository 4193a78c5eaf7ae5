import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { NameField } from '@/components/fields/NameField';
import { NumberField } from '@/components/fields/NumberField';
import { DeleteButton } from '@/components/settings/DeleteButton';
import { useListEntry } from '@/hooks/useListEntry';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import { deleteSavedCharge, saveSavedCharge } from '@/redux/thunks/settings';
import { RANGES, RATE_DECIMAL_COUNT } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

export function SavedChargeEditorScreen({
  navigation,
  route,
}: ScreenProps<'SavedChargeEditor'>): ReactNode {
  const { chargeId } = route.params;
  const dispatch = useAppDispatch();
  const { savedCharges, currency } = useAppSelector(selectSettings);
  const storedCharge = savedCharges.find(({ id }) => id === chargeId);
  const { entry, isNew, saveChanges } = useListEntry(
    storedCharge,
    { id: chargeId, label: 'New charge', unitPrice: 0 },
    saveSavedCharge,
  );

  return (
    <FormScreen
      title={isNew ? 'Add saved charge' : 'Saved charge'}
      actions={
        storedCharge && (
          <DeleteButton
            label="Delete charge"
            entryName={entry.label}
            message="Jobs that already have this charge keep it."
            onDelete={() => {
              dispatch(deleteSavedCharge(chargeId));
              navigation.goBack();
            }}
          />
        )
      }
      onBack={navigation.goBack}
    >
      <Card>
        <NameField
          label="Charge name"
          value={entry.label}
          autoFocus={isNew}
          selectTextOnFocus={isNew}
          onChange={(label) => saveChanges({ label })}
        />
        <NumberField
          label="Price each"
          hint="Before tax. Jobs that already have this charge keep their price."
          suffix={currency}
          value={entry.unitPrice}
          range={RANGES.money}
          decimalCount={RATE_DECIMAL_COUNT}
          isLast
          onChange={(unitPrice) => saveChanges({ unitPrice })}
        />
      </Card>
    </FormScreen>
  );
}
