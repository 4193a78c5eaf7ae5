import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useFormatter } from '@/components/format/useFormatter';
import { chooseStorageUnit, describeStorageUnit } from '@/domain/transport/chooseStorageUnit';
import { chooseVehicle, estimateWeight } from '@/domain/transport/chooseVehicle';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobVolume } from '@/redux/selectors/price';
import { selectSettings } from '@/redux/selectors/tables';
import type { Navigation } from '@/types/navigation';

import { VehicleIllustration } from './VehicleIllustration';

/** The vehicle, weight and storage unit that the job's volume needs. */
export function TransportCard({ jobId }: { jobId: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const formatter = useFormatter();
  const volumeM3 = useAppSelector((state) => selectJobVolume(state, jobId));
  const vehicles = useAppSelector((state) => selectSettings(state).vehicles);
  if (volumeM3 === 0) return null;

  const plan = chooseVehicle(volumeM3, vehicles);
  const weight = `about ${formatter.formatWeight(estimateWeight(volumeM3))}`;
  const solidUnit = describeStorageUnit(chooseStorageUnit(volumeM3, 'solid'), formatter);
  const aisleUnit = describeStorageUnit(chooseStorageUnit(volumeM3, 'aisle'), formatter);
  const vehicleText = plan
    ? {
        title:
          plan.loadCount > 1 ? `${plan.vehicle.name} · ${plan.loadCount} loads` : plan.vehicle.name,
        subtitle: `${Math.max(1, Math.round(plan.fillFraction * 100))}% full · ${weight}`,
      }
    : { title: 'Add your vehicles', subtitle: `This load weighs ${weight}` };

  return (
    <RowGroup>
      <ListRow
        {...vehicleText}
        leading={<VehicleIllustration fillFraction={plan?.fillFraction ?? 0} />}
        onPress={() => navigation.navigate('Vehicles')}
      />
      <ListRow
        icon="warehouse"
        title={`Storage unit: ${solidUnit}`}
        subtitle={`${aisleUnit === solidUnit ? 'With room for an aisle' : `${aisleUnit} with an aisle`}\nShare the inventory without prices`}
        onPress={() =>
          navigation.navigate('DocumentPreview', { jobId, document: 'storageInventory' })
        }
      />
    </RowGroup>
  );
}
