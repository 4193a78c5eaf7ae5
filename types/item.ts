import * as z from 'zod/mini';

import { MAX_LENGTHS, RANGES } from './limits';
import { createIntegerSchema, createNumberSchema, idSchema, nameSchema } from './primitives';

export const itemCategorySchema = z.enum([
  'sofa',
  'wardrobe',
  'bed',
  'table',
  'chair',
  'storage',
  'appliance',
  'television',
  'fixture',
  'other',
]);
export type ItemCategory = z.infer<typeof itemCategorySchema>;

export const handlingFlagSchema = z.enum(['fragile', 'dismantle', 'heavy']);
export type HandlingFlag = z.infer<typeof handlingFlagSchema>;

/** Why a detection starts switched off, or `maybeBuiltIn` when the geometry does not decide. */
const scanNoteSchema = z.enum(['fixture', 'wallMounted', 'fittedUnit', 'maybeBuiltIn']);
export type ScanNote = z.infer<typeof scanNoteSchema>;

const confidenceSchema = z.enum(['low', 'medium', 'high']);
export type Confidence = z.infer<typeof confidenceSchema>;

const dimensionsSchema = z.object({
  lengthCm: createNumberSchema(RANGES.dimensionCm),
  widthCm: createNumberSchema(RANGES.dimensionCm),
  heightCm: createNumberSchema(RANGES.dimensionCm),
});
export type Dimensions = z.infer<typeof dimensionsSchema>;

/** A kind of piece, from the built-in catalogue or from the user's own entries. */
export const pieceSchema = z.extend(dimensionsSchema, {
  id: idSchema,
  name: nameSchema,
  category: itemCategorySchema,
});
export type Piece = z.infer<typeof pieceSchema>;

export const itemSchema = z.extend(pieceSchema, {
  qty: createIntegerSchema(RANGES.qty),
  included: z.boolean(),
  detected: z.boolean(),
  /** Id of the catalogue piece that this row is an instance of. It selects the icon. */
  catalogueId: z.optional(idSchema),
  confidence: z.optional(confidenceSchema),
  scanNote: z.optional(scanNoteSchema),
  /** True for an uncertain detection until the user confirms, toggles or edits it. */
  needsCheck: z.optional(z.boolean()),
  handling: z.optional(z.array(handlingFlagSchema)),
  note: z.optional(z.string().check(z.maxLength(MAX_LENGTHS.itemNote))),
});
export type Item = z.infer<typeof itemSchema>;
