import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PriceTable } from '@/components/cards/PriceTable';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobPrice, selectJobRateCard } from '@/redux/selectors/price';
import { selectSettings } from '@/redux/selectors/tables';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

export function PriceSection({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const price = useAppSelector((state) => selectJobPrice(state, job.id));
  const rateCard = useAppSelector((state) => selectJobRateCard(state, job.id));
  const taxName = useAppSelector((state) => selectSettings(state).taxName);
  if (!price) return null;

  return (
    <Section
      title="Price"
      action={rateCard.isExample && <Pill label="Example rates" tone="warning" />}
    >
      <Card>
        <PriceTable price={price} taxName={taxName} taxPct={rateCard.taxPct} />
      </Card>
      <RowGroup>
        <ListRow
          icon="tag-plus-outline"
          title="Charges and discount"
          subtitle="Piano, dismantling, parking and more"
          onPress={() => navigation.navigate('Charges', { jobId: job.id })}
        />
      </RowGroup>
    </Section>
  );
}
