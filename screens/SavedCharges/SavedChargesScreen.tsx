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

export function SavedChargesScreen({ navigation }: ScreenProps<'SavedCharges'>): ReactNode {
  const dispatch = useAppDispatch();
  const { formatRate } = useFormatter();
  const { savedCharges } = useAppSelector(selectSettings);

  const addCharge = useFocusedAction(() => {
    const chargeId = dispatch(createEntryId('savedCharges'));
    if (chargeId) navigation.navigate('SavedChargeEditor', { chargeId });
  });

  return (
    <Screen>
      <ScreenHeader title="Saved charges" onBack={navigation.goBack} />
      <SettingsList
        entries={savedCharges}
        getKey={({ id }) => id}
        header={
          <AppText color="textSecondary">
            Add any of these to a job with one tap. Prices are before tax.
          </AppText>
        }
        emptyState={
          <StateMessage
            icon="receipt-text-plus-outline"
            title="No saved charges"
            message="Save the extras you often quote, such as a piano or a parking permit."
          />
        }
        renderEntry={({ id, label, unitPrice }) => (
          <ListRow
            icon="receipt-text-plus-outline"
            title={label}
            subtitle={formatRate(unitPrice)}
            onPress={() => navigation.navigate('SavedChargeEditor', { chargeId: id })}
          />
        )}
      />
      <AddBar label="Add saved charge" onPress={addCharge} />
    </Screen>
  );
}
