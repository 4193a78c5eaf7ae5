import { canEditRateCard } from '@/domain/entitlement/getAccess';
import {
  selectAccess,
  selectDefaultRateCard,
  selectRateCard,
  selectRateCards,
} from '@/redux/selectors/tables';
import { setRateCards } from '@/redux/slices/tables';
import type { AppThunk } from '@/redux/types';
import { MAX_LENGTHS } from '@/types/limits';
import type { RateCard } from '@/types/price';
import { createUniqueName } from '@/utils/createUniqueName';

import { createEntryId } from './settings';

export type RateCardChanges = Partial<Omit<RateCard, 'id' | 'isDefault' | 'replacedCardIds'>>;

function mapRateCards(mapCard: (card: RateCard) => RateCard): AppThunk {
  return (dispatch, getState) => {
    dispatch(setRateCards(selectRateCards(getState()).map(mapCard)));
  };
}

/** Leaves a read-only card unchanged. */
export function updateRateCard(rateCardId: string, changes: RateCardChanges): AppThunk {
  return (dispatch, getState, { clock }) => {
    const access = selectAccess(getState(), clock.getNow());
    dispatch(
      mapRateCards((card) =>
        card.id === rateCardId && canEditRateCard(access, card) ? { ...card, ...changes } : card,
      ),
    );
  };
}

function addCopy(source: RateCard, baseName: string): AppThunk<string | null> {
  return (dispatch, getState, { clock }) => {
    if (!selectAccess(getState(), clock.getNow()).canManageRateCards) return null;
    const id = dispatch(createEntryId('rateCards'));
    if (!id) return null;

    const rateCards = selectRateCards(getState());
    const name = createUniqueName(baseName.slice(0, MAX_LENGTHS.name), rateCards);
    const copy = { ...source, id, name, isDefault: false, replacedCardIds: [] };
    dispatch(setRateCards([...rateCards, copy]));
    return id;
  };
}

/**
 * Adds a card with the rates of the default. Returns its id, or null without Pro or at the limit.
 */
export function addRateCard(): AppThunk<string | null> {
  return (dispatch, getState) =>
    dispatch(addCopy(selectDefaultRateCard(getState()), 'New rate card'));
}

/** Returns the id of the copy, or null without Pro or at the limit. */
export function duplicateRateCard(rateCardId: string): AppThunk<string | null> {
  return (dispatch, getState) => {
    const source = selectRateCard(getState(), rateCardId);
    return dispatch(addCopy(source, `${source.name} copy`));
  };
}

/** New jobs start on the default card. Existing jobs keep theirs. */
export function setDefaultRateCard(rateCardId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (!selectAccess(getState(), clock.getNow()).canManageRateCards) return;
    const { id } = selectRateCard(getState(), rateCardId);
    dispatch(mapRateCards((card) => ({ ...card, isDefault: card.id === id })));
  };
}

/** Deletes a card other than the default. Its jobs move to the card that is the default now. */
export function deleteRateCard(rateCardId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const deletedCard = selectRateCard(getState(), rateCardId);
    const defaultCard = selectDefaultRateCard(getState());
    const isAllowed = selectAccess(getState(), clock.getNow()).canManageRateCards;
    if (!isAllowed || deletedCard.id !== rateCardId || deletedCard === defaultCard) return;

    const replacedCardIds = [
      ...(defaultCard.replacedCardIds ?? []),
      ...(deletedCard.replacedCardIds ?? []),
      rateCardId,
    ];
    const rateCards = selectRateCards(getState())
      .filter((card) => card !== deletedCard)
      .map((card) => (card === defaultCard ? { ...card, replacedCardIds } : card));
    dispatch(setRateCards(rateCards));
  };
}
