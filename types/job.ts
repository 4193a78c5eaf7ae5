import * as z from 'zod/mini';

import { RANGES } from './limits';
import { priceFactorsSchema } from './price';
import {
  addressSchema,
  createIntegerSchema,
  currencyCodeSchema,
  dateSchema,
  idSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from './primitives';
import { roomSchema } from './room';

export const jobStatusSchema = z.enum(['draft', 'quoted', 'accepted', 'done']);
export type JobStatus = z.infer<typeof jobStatusSchema>;

/** What a job records about one issued revision. The snapshot is a document of its own. */
export const quoteSummarySchema = z.object({
  id: idSchema,
  number: createIntegerSchema(RANGES.quoteNumber),
  /** Starts at 1. */
  revision: z.int().check(z.gte(1)),
  quotedAt: timestampSchema,
  validUntil: dateSchema,
  total: z.number(),
  currency: currencyCodeSchema,
  signedAt: z.nullable(timestampSchema),
});
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;
export type QuoteIdentity = Pick<QuoteSummary, 'number' | 'revision'>;

/** `[unitIndex, loadedAtEpochSeconds]`. */
const tickSchema = z.tuple([z.int().check(z.gte(0)), z.int()]);
export type Tick = z.infer<typeof tickSchema>;

/** The fields that the user enters for a job. Text that was not entered is an empty string. */
const jobDetailsSchema = z.extend(priceFactorsSchema, {
  customerName: nameSchema,
  phone: nameSchema,
  email: nameSchema,
  originAddress: addressSchema,
  destAddress: addressSchema,
  moveDate: z.nullable(dateSchema),
  /** An id that no card has, as its own or in `replacedCardIds`, selects the default card. */
  rateCardId: idSchema,
  validityDays: createIntegerSchema(RANGES.validityDays),
  status: jobStatusSchema,
  customerNotes: notesSchema,
  crewNotes: notesSchema,
});
export type JobDetails = z.infer<typeof jobDetailsSchema>;

export const jobSchema = z.extend(jobDetailsSchema, {
  /** Starts with the creation time, so ids sort by age. */
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /**
   * Edit count per app launch. Restore compares two vectors to tell an older copy from a conflict.
   */
  versionVector: z.record(idSchema, z.int()),
  /** In display order. */
  rooms: z.array(roomSchema),
  /** Keyed by checklist row id: an item id, or `<roomId>-<boxSize>` for boxes. */
  ticks: z.record(z.string(), z.array(tickSchema)),
  /** Oldest first. */
  quotes: z.array(quoteSummarySchema),
  dismissedFindingIds: z.array(z.string()),
});
export type Job = z.infer<typeof jobSchema>;

/** What the Jobs list needs. It does not depend on rates, box volumes or settings. */
export const jobSummarySchema = z.extend(priceFactorsSchema, {
  ...z.pick(jobSchema, {
    id: true,
    customerName: true,
    originAddress: true,
    destAddress: true,
    moveDate: true,
    rateCardId: true,
    status: true,
  }).shape,
  itemsVolumeM3: z.number(),
  boxesSmall: z.int(),
  boxesMedium: z.int(),
  boxesLarge: z.int(),
  pieceCount: z.int(),
  loadedCount: z.int(),
  latestQuote: z.nullable(quoteSummarySchema),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

export interface RoomReference {
  jobId: string;
  roomId: string;
}

export interface ItemReference extends RoomReference {
  itemId: string;
}

export interface QuoteReference {
  jobId: string;
  quoteId: string;
}
