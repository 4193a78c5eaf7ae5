import * as z from 'zod/mini';

import { itemSchema } from './item';
import { jobSchema, quoteSummarySchema } from './job';
import { percentSchema, priceSchema } from './price';
import { dateSchema, idSchema, timestampSchema } from './primitives';
import { boxSizesSchema, roomSchema } from './room';
import { printedSettingsSchema } from './settings';

const quotedItemSchema = z.pick(itemSchema, {
  id: true,
  name: true,
  lengthCm: true,
  widthCm: true,
  heightCm: true,
  qty: true,
  included: true,
  handling: true,
  note: true,
});

export const quotedRoomSchema = z.extend(
  z.pick(roomSchema, {
    name: true,
    floorAreaM2: true,
    floorPlan: true,
    boxesSmall: true,
    boxesMedium: true,
    boxesLarge: true,
  }),
  { items: z.array(quotedItemSchema) },
);
export type QuotedRoom = z.infer<typeof quotedRoomSchema>;

/**
 * Everything that a quote prints, apart from its number and dates. Crew notes are never part of it.
 */
export const quoteContentSchema = z.object({
  job: z.pick(jobSchema, {
    customerName: true,
    phone: true,
    email: true,
    originAddress: true,
    originFloor: true,
    originLift: true,
    destAddress: true,
    destFloor: true,
    destLift: true,
    distanceKm: true,
    moveDate: true,
    validityDays: true,
    customerNotes: true,
  }),
  settings: printedSettingsSchema,
  rooms: z.array(quotedRoomSchema),
  boxSizes: boxSizesSchema,
  taxPct: percentSchema,
  price: priceSchema,
});
export type QuoteContent = z.infer<typeof quoteContentSchema>;

/** One issued revision. It is never changed. */
export const quoteSnapshotSchema = z.extend(
  z.pick(quoteSummarySchema, { id: true, number: true, revision: true, validUntil: true }),
  {
    jobId: idSchema,
    issuedOn: dateSchema,
    /** Language tag that formats the numbers and dates of this revision on any phone. */
    languageTag: z.string(),
    content: quoteContentSchema,
  },
);
export type QuoteSnapshot = z.infer<typeof quoteSnapshotSchema>;

export const signatureSchema = z.object({
  jobId: idSchema,
  quoteId: idSchema,
  signedAt: timestampSchema,
  signedOn: dateSchema,
  width: z.number(),
  height: z.number(),
  /** SVG path data within `width` × `height`, with move and line commands only. */
  path: z.string().check(z.regex(/^[ML\d ,.-]+$/)),
});
export type Signature = z.infer<typeof signatureSchema>;

export type SignatureDrawing = Pick<Signature, 'width' | 'height' | 'path'>;
