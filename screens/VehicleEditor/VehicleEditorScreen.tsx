import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { NameField } from '@/components/fields/NameField';
import { NumberField } from '@/components/fields/NumberField';
import { DeleteButton } from '@/components/settings/DeleteButton';
import { useListEntry } from '@/hooks/useListEntry';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import { deleteVehicle, saveVehicle } from '@/redux/thunks/settings';
import { RANGES } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

const NEW_VEHICLE = { name: 'New vehicle', grossVolumeM3: 15, payloadKg: 1200 };

export function VehicleEditorScreen({
  navigation,
  route,
}: ScreenProps<'VehicleEditor'>): ReactNode {
  const { vehicleId } = route.params;
  const dispatch = useAppDispatch();
  const storedVehicle = useAppSelector(selectSettings).vehicles.find(({ id }) => id === vehicleId);
  const { entry, isNew, saveChanges } = useListEntry(
    storedVehicle,
    { id: vehicleId, ...NEW_VEHICLE },
    saveVehicle,
  );

  return (
    <FormScreen
      title={isNew ? 'Add vehicle' : 'Vehicle'}
      actions={
        storedVehicle && (
          <DeleteButton
            label="Delete vehicle"
            entryName={entry.name}
            message="Jobs will no longer suggest this vehicle."
            onDelete={() => {
              dispatch(deleteVehicle(vehicleId));
              navigation.goBack();
            }}
          />
        )
      }
      onBack={navigation.goBack}
    >
      <Card>
        <NameField
          label="Vehicle name"
          value={entry.name}
          autoFocus={isNew}
          selectTextOnFocus={isNew}
          onChange={(name) => saveChanges({ name })}
        />
        <NumberField
          label="Load space"
          hint="The whole space. Roomtally allows for gaps between pieces."
          value={entry.grossVolumeM3}
          measure="volume"
          range={RANGES.vehicleVolumeM3}
          decimalCount={1}
          onChange={(grossVolumeM3) => saveChanges({ grossVolumeM3 })}
        />
        <NumberField
          label="Payload"
          hint="The most weight it may carry"
          value={entry.payloadKg}
          measure="weight"
          range={RANGES.payloadKg}
          decimalCount={0}
          isLast
          onChange={(payloadKg) => saveChanges({ payloadKg })}
        />
      </Card>
    </FormScreen>
  );
}
