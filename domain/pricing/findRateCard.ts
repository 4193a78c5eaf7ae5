import type { RateCard } from '@/types/price';

/** Returns the card with `rateCardId`, or the card whose `replacedCardIds` includes it. */
export function findRateCard(rateCards: RateCard[], rateCardId: string): RateCard | undefined {
  return (
    rateCards.find((card) => card.id === rateCardId) ??
    rateCards.find((card) => card.replacedCardIds?.includes(rateCardId))
  );
}
