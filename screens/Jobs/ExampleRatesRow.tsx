import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { selectDefaultRateCard } from '@/redux/selectors/tables';
import type { Navigation } from '@/types/navigation';

/** Shows until the owner confirms or edits the rates of a fresh install. */
export function ExampleRatesRow(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const rateCard = useAppSelector(selectDefaultRateCard);
  if (!rateCard.isExample) return null;

  return (
    <RowGroup>
      <ListRow
        icon="tag-outline"
        title="Set your rates"
        subtitle="Once, for every job. Example rates apply until then."
        onPress={() => navigation.navigate('RateCardEditor', { rateCardId: rateCard.id })}
      />
    </RowGroup>
  );
}
