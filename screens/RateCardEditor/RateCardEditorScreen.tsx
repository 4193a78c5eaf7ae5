import type { ReactNode } from 'react';

import { PriceTable } from '@/components/cards/PriceTable';
import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { NameField } from '@/components/fields/NameField';
import { canEditRateCard } from '@/domain/entitlement/getAccess';
import { priceExampleMove } from '@/domain/pricing/priceExampleMove';
import { useAccess } from '@/hooks/useAccess';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRateCard, selectSettings } from '@/redux/selectors/tables';
import { updateRateCard, type RateCardChanges } from '@/redux/thunks/rateCards';
import type { ScreenProps } from '@/types/navigation';

import { ExampleTotal } from './ExampleTotal';
import { RateFields } from './RateFields';

export function RateCardEditorScreen({
  navigation,
  route,
}: ScreenProps<'RateCardEditor'>): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const card = useAppSelector((state) => selectRateCard(state, route.params.rateCardId));
  const isReadOnly = !canEditRateCard(useAccess(), card);
  const { volumeM3, price } = priceExampleMove(card, settings);

  function changeCard(changes: RateCardChanges): void {
    dispatch(updateRateCard(card.id, changes));
  }

  return (
    <FormScreen
      title={card.name}
      subtitle={card.isDefault ? 'Default rate card' : 'Rate card'}
      summary={<ExampleTotal volumeM3={volumeM3} total={price.total} />}
      onBack={navigation.goBack}
    >
      {isReadOnly && (
        <Notice
          icon="lock-outline"
          title="This card is read-only"
          message="Without Pro, only the default card can be edited."
          trailing={
            <TextButton
              label="Get Pro"
              onPress={() => navigation.navigate('Upgrade', { reason: 'rateCards' })}
            />
          }
        />
      )}
      {card.isExample && !isReadOnly && (
        <Notice
          title="These are example rates"
          message="Enter your own, or keep them if they suit you."
          actions={
            <TextButton label="Keep these rates" onPress={() => changeCard({ isExample: false })} />
          }
        />
      )}
      <Card>
        <NameField
          label="Card name"
          value={card.name}
          autoFocus={route.params.isNew}
          selectTextOnFocus={route.params.isNew}
          isReadOnly={isReadOnly}
          onChange={(name) => changeCard({ name })}
        />
      </Card>
      <RateFields
        rates={card}
        isReadOnly={isReadOnly}
        onChange={(rates) => changeCard({ ...rates, isExample: false })}
      />
      <Section title="Example price" footnote="A packed move from a second floor with no lift.">
        <Card>
          <PriceTable price={price} taxName={settings.taxName} taxPct={card.taxPct} />
        </Card>
      </Section>
    </FormScreen>
  );
}
