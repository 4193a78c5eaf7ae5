import { EXAMPLE_RATE_CARD } from '@/data/defaults';
import { getAccess, type Access } from '@/domain/entitlement/getAccess';
import { findRateCard } from '@/domain/pricing/findRateCard';
import type { RootState } from '@/redux/types';
import type { Entitlement } from '@/types/billing';
import type { RateCard } from '@/types/price';
import type { BoxSizes } from '@/types/room';
import type { Settings } from '@/types/settings';

export function selectSettings(state: RootState): Settings {
  return state.tables.settings;
}

export function selectBoxSizes(state: RootState): BoxSizes {
  return state.tables.boxSizes;
}

export function selectEntitlement(state: RootState): Entitlement {
  return state.tables.entitlement;
}

export function selectAccess(state: RootState, now: Date): Access {
  return getAccess(selectEntitlement(state), now);
}

export function selectRateCards(state: RootState): RateCard[] {
  return state.tables.rateCards;
}

export function selectDefaultRateCard(state: RootState): RateCard {
  const rateCards = selectRateCards(state);
  return rateCards.find((card) => card.isDefault) ?? rateCards[0] ?? EXAMPLE_RATE_CARD;
}

/** Returns the default card when no card has `rateCardId`. */
export function selectRateCard(state: RootState, rateCardId: string): RateCard {
  return findRateCard(selectRateCards(state), rateCardId) ?? selectDefaultRateCard(state);
}

export function selectNextQuoteNumber({ tables }: RootState): number {
  return Math.max(tables.settings.nextQuoteNumber, tables.lastQuoteNumber + 1);
}
