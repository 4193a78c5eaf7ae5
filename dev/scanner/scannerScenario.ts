import * as z from 'zod/mini';

import { scanFailureSchema } from '@/types/scanner';

export const scannerScenarioSchema = z.object({
  hasSensor: z.boolean(),
  /** What happens part-way through each scan. `tooDark` is a hint; the others end the capture. */
  incident: z.enum(['none', 'tooDark', ...scanFailureSchema.options]),
  /** With `empty` the scan captures nothing; with `malformed` it returns invalid JSON. */
  result: z.enum(['room', 'empty', 'malformed']),
  /** Parsed RoomPlan JSON to scan instead of the fixed living room. */
  capturedRoom: z.optional(z.unknown()),
});
export type ScannerScenario = z.infer<typeof scannerScenarioSchema>;

export const DEFAULT_SCANNER_SCENARIO: ScannerScenario = {
  hasSensor: true,
  incident: 'none',
  result: 'room',
};
