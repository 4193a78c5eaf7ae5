import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';
import { useFormatter } from '@/components/format/useFormatter';
import { AddBar } from '@/components/settings/AddBar';
import { SettingsList } from '@/components/settings/SettingsList';
import { useFocusedAction } from '@/hooks/useFocusedAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import { createEntryId } from '@/redux/thunks/settings';
import type { ScreenProps } from '@/types/navigation';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  const dispatch = useAppDispatch();
  const { formatTotalVolume, formatWeight } = useFormatter();
  const { vehicles } = useAppSelector(selectSettings);

  const addVehicle = useFocusedAction(() => {
    const vehicleId = dispatch(createEntryId('vehicles'));
    if (vehicleId) navigation.navigate('VehicleEditor', { vehicleId });
  });

  return (
    <Screen>
      <ScreenHeader title="Vehicles" onBack={navigation.goBack} />
      <SettingsList
        entries={vehicles}
        getKey={({ id }) => id}
        header={
          <AppText color="textSecondary">
            Each job shows the smallest of these that takes both its volume and its weight.
          </AppText>
        }
        emptyState={
          <StateMessage
            icon="truck-outline"
            title="No vehicles"
            message="Add the vans and trucks you run, and each job will show which one to send."
          />
        }
        renderEntry={({ id, name, grossVolumeM3, payloadKg }) => (
          <ListRow
            icon="truck-outline"
            title={name}
            subtitle={`${formatTotalVolume(grossVolumeM3)} · ${formatWeight(payloadKg)}`}
            onPress={() => navigation.navigate('VehicleEditor', { vehicleId: id })}
          />
        )}
      />
      <AddBar label="Add vehicle" onPress={addVehicle} />
    </Screen>
  );
}
