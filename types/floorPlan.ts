import * as z from 'zod/mini';

import { idSchema } from './primitives';

/** `[x, y]` in centimetres, seen from above, with y pointing down. */
const planPointSchema = z.tuple([z.number(), z.number()]);
export type PlanPoint = z.infer<typeof planPointSchema>;

const planSegmentSchema = z.tuple([planPointSchema, planPointSchema]);
export type PlanSegment = z.infer<typeof planSegmentSchema>;

const planPieceSchema = z.object({
  /** Several pieces share one `itemId` when their row has a quantity above 1. */
  itemId: idSchema,
  corners: z.array(planPointSchema),
});
export type PlanPiece = z.infer<typeof planPieceSchema>;

/**
 * Walls are aligned with the axes, and all points lie within `widthCm` × `depthCm` from the origin.
 */
export const floorPlanSchema = z.object({
  widthCm: z.number(),
  depthCm: z.number(),
  outline: z.array(planPointSchema),
  walls: z.array(planSegmentSchema),
  doors: z.array(planSegmentSchema),
  windows: z.array(planSegmentSchema),
  pieces: z.array(planPieceSchema),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;
