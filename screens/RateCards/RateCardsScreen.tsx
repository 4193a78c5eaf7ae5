import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextButton } from '@/components/common/TextButton';
import { AddBar } from '@/components/settings/AddBar';
import { SettingsList } from '@/components/settings/SettingsList';
import { canEditRateCard } from '@/domain/entitlement/getAccess';
import { useAccess } from '@/hooks/useAccess';
import { useFocusedAction } from '@/hooks/useFocusedAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRateCards } from '@/redux/selectors/tables';
import { addRateCard, deleteRateCard, duplicateRateCard } from '@/redux/thunks/rateCards';
import type { ScreenProps } from '@/types/navigation';
import type { RateCard } from '@/types/price';

import { DeleteRateCardDialog } from './DeleteRateCardDialog';
import { RateCardMenu } from './RateCardMenu';
import { RateCardTile } from './RateCardTile';

export function RateCardsScreen({ navigation }: ScreenProps<'RateCards'>): ReactNode {
  const dispatch = useAppDispatch();
  const access = useAccess();
  const rateCards = useAppSelector(selectRateCards);
  const [menuCard, setMenuCard] = useState<RateCard | null>(null);
  const [cardToDelete, setCardToDelete] = useState<RateCard | null>(null);
  const hasReadOnlyCards = rateCards.some((card) => !canEditRateCard(access, card));

  function openUpgrade(): void {
    navigation.navigate('Upgrade', { reason: 'rateCards' });
  }

  function editNewCard(rateCardId: string | null): void {
    if (rateCardId) navigation.navigate('RateCardEditor', { rateCardId, isNew: true });
  }

  const addCard = useFocusedAction(() => {
    if (access.canManageRateCards) editNewCard(dispatch(addRateCard()));
    else openUpgrade();
  });

  return (
    <Screen>
      <ScreenHeader title="Rate cards" onBack={navigation.goBack} />
      <SettingsList
        entries={rateCards}
        getKey={({ id }) => id}
        isSeparated
        header={
          access.canManageRateCards ? (
            <AppText color="textSecondary">
              New jobs start on the default card. You can choose another for each job.
            </AppText>
          ) : (
            <Notice
              tone={hasReadOnlyCards ? 'warning' : 'info'}
              icon="lock-outline"
              title={hasReadOnlyCards ? 'Extra cards are read-only' : 'Free includes one card'}
              message={
                hasReadOnlyCards
                  ? 'They still price their jobs. You can edit the default.'
                  : 'Pro adds cards for weekends, offices or long distance.'
              }
              trailing={<TextButton label="Get Pro" onPress={openUpgrade} />}
            />
          )
        }
        renderEntry={(card) => (
          <RateCardTile
            card={card}
            isReadOnly={!canEditRateCard(access, card)}
            onPress={() => navigation.navigate('RateCardEditor', { rateCardId: card.id })}
            onOpenMenu={access.canManageRateCards ? () => setMenuCard(card) : undefined}
          />
        )}
      />
      <AddBar label="Add rate card" onPress={addCard} />
      {menuCard && (
        <RateCardMenu
          card={menuCard}
          onDuplicate={() => editNewCard(dispatch(duplicateRateCard(menuCard.id)))}
          onDelete={() => setCardToDelete(menuCard)}
          onClose={() => setMenuCard(null)}
        />
      )}
      {cardToDelete && (
        <DeleteRateCardDialog
          card={cardToDelete}
          onConfirm={() => {
            setCardToDelete(null);
            dispatch(deleteRateCard(cardToDelete.id));
          }}
          onCancel={() => setCardToDelete(null)}
        />
      )}
    </Screen>
  );
}
