import * as z from 'zod/mini';

import { RANGES } from './limits';
import {
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  type UnitSystem,
} from './primitives';

export const moneySchema = createNumberSchema(RANGES.money);
export const percentSchema = createNumberSchema(RANGES.percent);

/** Rates per metric unit. A rate typed in imperial units is stored unrounded. */
const ratesSchema = z.object({
  pricePerM3: moneySchema,
  minimumCharge: moneySchema,
  perKm: moneySchema,
  stairCarryPerFloorPerM3: moneySchema,
  packingPerM3: moneySchema,
  taxPct: percentSchema,
});
export type Rates = z.infer<typeof ratesSchema>;

export const rateCardSchema = z.extend(ratesSchema, {
  id: idSchema,
  name: nameSchema,
  isDefault: z.boolean(),
  /** True until the owner confirms or edits the rates of a fresh install. */
  isExample: z.boolean(),
  /** Ids of deleted cards whose jobs moved to this card. Deleting a card thus rewrites no job. */
  replacedCardIds: z.optional(z.array(idSchema)),
});
export type RateCard = z.infer<typeof rateCardSchema>;

const extraChargeSchema = z.object({
  id: idSchema,
  label: nameSchema,
  qty: createNumberSchema(RANGES.chargeQty),
  unitPrice: moneySchema,
});
export type ExtraCharge = z.infer<typeof extraChargeSchema>;

/** The fields of a job that its price depends on, apart from the volume. */
export const priceFactorsSchema = z.object({
  distanceKm: createNumberSchema(RANGES.distanceKm),
  originFloor: createIntegerSchema(RANGES.floor),
  originLift: z.boolean(),
  destFloor: createIntegerSchema(RANGES.floor),
  destLift: z.boolean(),
  packing: z.boolean(),
  extraCharges: z.array(extraChargeSchema),
  discountPct: percentSchema,
});
export type PriceFactors = z.infer<typeof priceFactorsSchema>;

export interface PriceInput extends Omit<PriceFactors, 'extraCharges'> {
  /** Unrounded. */
  volumeM3: number;
  extraCharges: Omit<ExtraCharge, 'id'>[];
  currency: string;
  unitSystem: UnitSystem;
  rateCard: Rates;
}

/**
 * `quantity` and `unitPrice` are in the printed units; a discount has its percentage as `quantity`.
 */
const priceLineSchema = z.object({
  kind: z.enum(['moving', 'distance', 'stairs', 'packing', 'minimum', 'extra', 'discount']),
  label: z.string(),
  quantity: z.optional(z.number()),
  unitPrice: z.optional(z.number()),
  floorCount: z.optional(z.number()),
  amount: z.number(),
});
export type PriceLine = z.infer<typeof priceLineSchema>;

export const priceSchema = z.object({
  lines: z.array(priceLineSchema),
  subtotal: z.number(),
  tax: z.number(),
  total: z.number(),
});
export type Price = z.infer<typeof priceSchema>;
