import * as z from 'zod/mini';

import { createNumberSchema } from '@/types/primitives';

/** No scan reaches 1 km, and the bound keeps every derived value finite. */
const metresSchema = createNumberSchema({ min: -1000, max: 1000 });

const vectorSchema = z.tuple([metresSchema, metresSchema, metresSchema]);

/** `JSONEncoder` writes an enum case as an object with one key, such as `{ "sofa": {} }`. */
const enumCaseSchema = z.catch(z.record(z.string(), z.unknown()), {});

const elementSchema = z.object({
  identifier: z.nullish(z.string()),
  parentIdentifier: z.nullish(z.string()),
  category: enumCaseSchema,
  confidence: enumCaseSchema,
  attributes: enumCaseSchema,
  /** Width, height and depth. */
  dimensions: vectorSchema,
  /** Column-major 4 × 4 matrix. World y points up. */
  transform: z.array(metresSchema).check(z.length(16)),
  /** In the local x/y plane. */
  polygonCorners: z.nullish(z.array(vectorSchema)),
});
export type CapturedElement = z.infer<typeof elementSchema>;

const elementListSchema = z.nullish(z.array(elementSchema));

/** The parts of RoomPlan's undocumented JSON that the app reads. Other keys are ignored. */
export const capturedRoomSchema = z
  .object({
    walls: elementListSchema,
    floors: elementListSchema,
    doors: elementListSchema,
    openings: elementListSchema,
    windows: elementListSchema,
    objects: elementListSchema,
  })
  .check(z.refine(({ walls, floors, objects }) => Boolean(walls ?? floors ?? objects)));
