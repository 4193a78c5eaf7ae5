import * as z from 'zod/mini';

import { floorPlanSchema } from './floorPlan';
import { itemSchema } from './item';
import { RANGES } from './limits';
import { createIntegerSchema, createNumberSchema, idSchema, nameSchema } from './primitives';

export const roomTypeSchema = z.enum([
  'livingRoom',
  'bedroom',
  'kitchen',
  'diningRoom',
  'bathroom',
  'hall',
  'office',
  'nursery',
  'utility',
  'garage',
  'garden',
  'loft',
  'other',
]);
export type RoomType = z.infer<typeof roomTypeSchema>;

export const roomSourceSchema = z.enum(['scan', 'manual']);
export type RoomSource = z.infer<typeof roomSourceSchema>;

export const BOX_SIZES = ['small', 'medium', 'large'] as const;
export type BoxSize = (typeof BOX_SIZES)[number];

const boxCountsSchema = z.object({
  boxesSmall: createIntegerSchema(RANGES.boxCount),
  boxesMedium: createIntegerSchema(RANGES.boxCount),
  boxesLarge: createIntegerSchema(RANGES.boxCount),
});
export type BoxCounts = z.infer<typeof boxCountsSchema>;

/** Volume of one box of each size, in m³. */
export const boxSizesSchema = z.object({
  small: createNumberSchema(RANGES.boxVolumeM3),
  medium: createNumberSchema(RANGES.boxVolumeM3),
  large: createNumberSchema(RANGES.boxVolumeM3),
});
export type BoxSizes = z.infer<typeof boxSizesSchema>;

export const roomSchema = z.extend(boxCountsSchema, {
  id: idSchema,
  name: nameSchema,
  type: roomTypeSchema,
  source: roomSourceSchema,
  floorAreaM2: z.nullable(createNumberSchema(RANGES.floorAreaM2)),
  ceilingHeightM: z.nullable(createNumberSchema(RANGES.ceilingHeightM)),
  isPartialScan: z.boolean(),
  floorPlan: z.nullable(floorPlanSchema),
  /** In display order. */
  items: z.array(itemSchema),
});
export type Room = z.infer<typeof roomSchema>;
