import isEqual from 'fast-deep-equal';

import { EXAMPLE_RATE_CARD } from '@/data/defaults';
import { findRateCard } from '@/domain/pricing/findRateCard';
import type { BackupFile } from '@/types/backup';
import type { Job } from '@/types/job';
import type { RateCard } from '@/types/price';
import type { RestoreSource } from '@/types/restore';
import { hashText } from '@/utils/hashText';

import { appendNameSuffix } from './appendNameSuffix';

export interface RateCardMerge {
  rateCards: RateCard[];
  /** Returns the `rateCardId` that prices a job of the file with its own rates. */
  getRateCardId(job: Job): string;
}

export function areRatesDefault(rateCards: RateCard[]): boolean {
  return isEqual(rateCards, [EXAMPLE_RATE_CARD]);
}

function findPricingCard(cards: RateCard[], { rateCardId }: Job): RateCard | undefined {
  return findRateCard(cards, rateCardId) ?? cards.find((card) => card.isDefault);
}

function serializeRates(card: RateCard): string {
  const { pricePerM3, minimumCharge, perKm, stairCarryPerFloorPerM3, packingPerM3, taxPct } = card;
  return [pricePerM3, minimumCharge, perKm, stairCarryPerFloorPerM3, packingPerM3, taxPct].join();
}

/**
 * Returns the card of `cards` that has the id and rates of `card`, or else a card to add. When other
 * rates hold the id, it is derived from the rates, so a repeated restore finds the added card.
 */
function matchById(cards: RateCard[], card: RateCard, id = card.id): RateCard {
  const rates = serializeRates(card);
  const existingCard = findRateCard(cards, id);
  if (!existingCard) {
    const isNameUsed = cards.some((candidate) => candidate.name === card.name);
    // With `replacedCardIds`, the added card could reprice jobs that are on the phone.
    const { replacedCardIds: _replacedCardIds, ...fields } = card;
    return {
      ...fields,
      id,
      name: isNameUsed ? appendNameSuffix(card.name, 'imported') : card.name,
    };
  }
  if (serializeRates(existingCard) === rates) return existingCard;
  return matchById(cards, card, `rates-${hashText(`${id} ${rates}`)}`);
}

/** A shared job that comes back may name its card by the id that the other phone derived. */
function matchByRates(cards: RateCard[], card: RateCard): RateCard {
  const equalCards = cards.filter((other) => serializeRates(other) === serializeRates(card));
  return equalCards.find(({ id }) => id === card.id) ?? equalCards[0] ?? matchById(cards, card);
}

/**
 * Replaces the unmodified example card. Otherwise it changes no rate on the phone: it adds the cards
 * that are new or that price one of `restoredJobs`, and `source` decides only the default.
 */
export function mergeRateCards(
  phoneCards: RateCard[],
  file: BackupFile,
  restoredJobs: Job[],
  source: RestoreSource,
): RateCardMerge {
  if (areRatesDefault(phoneCards)) {
    return { rateCards: file.rateCards, getRateCardId: (job) => job.rateCardId };
  }

  const usedCards = new Set(restoredJobs.map((job) => findPricingCard(file.rateCards, job)));
  const matchCard = file.kind === 'job' ? matchByRates : matchById;
  const phoneIds = new Map<RateCard | undefined, string>();
  let cards = phoneCards;
  let defaultId = phoneCards.find((card) => card.isDefault)?.id;

  for (const fileCard of file.rateCards) {
    const card = matchCard(cards, fileCard);
    const becomesDefault = file.kind === 'backup' && source === 'file' && fileCard.isDefault;
    const isNewToPhone = file.kind === 'backup' && card.id === fileCard.id;
    if (!cards.includes(card) && (isNewToPhone || becomesDefault || usedCards.has(fileCard))) {
      cards = [...cards, card];
    }
    if (becomesDefault) defaultId = card.id;
    phoneIds.set(fileCard, card.id);
  }

  return {
    rateCards: cards.map((card) => ({ ...card, isDefault: card.id === defaultId })),
    getRateCardId: (job) => phoneIds.get(findPricingCard(file.rateCards, job)) ?? job.rateCardId,
  };
}
