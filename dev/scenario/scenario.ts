import * as z from 'zod/mini';

import { billingOutcomeSchema, NO_PURCHASE } from '@/dev/FakeBilling';
import { DEFAULT_SCANNER_SCENARIO, scannerScenarioSchema } from '@/dev/scanner/scannerScenario';
import { storeEntitlementSchema } from '@/types/billing';

export const SCENARIO_KEY = 'dev-scenario';

const scenarioSchema = z.object({
  isTabHidden: z.boolean(),
  billingOutcome: billingOutcomeSchema,
  storeEntitlement: storeEntitlementSchema,
  scanner: scannerScenarioSchema,
  /** `default` is the device's own permission on a phone, and granted in a browser. */
  cameraPermission: z.enum(['default', 'granted', 'denied']),
  storageFault: z.enum(['none', 'write', 'read', 'hang']),
  pdfOutcome: z.enum(['succeed', 'slow', 'fail']),
  isSharingAvailable: z.boolean(),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export const DEFAULT_SCENARIO: Scenario = {
  isTabHidden: false,
  billingOutcome: 'succeed',
  storeEntitlement: NO_PURCHASE,
  scanner: DEFAULT_SCANNER_SCENARIO,
  cameraPermission: 'default',
  storageFault: 'none',
  pdfOutcome: 'succeed',
  isSharingAvailable: true,
};

/** Missing fields take their defaults. Invalid `text` gives the default scenario. */
export function parseScenario(text: string | null): Scenario {
  try {
    return scenarioSchema.parse({ ...DEFAULT_SCENARIO, ...JSON.parse(text ?? '{}') });
  } catch (error) {
    console.warn(`Ignoring the invalid value of ${SCENARIO_KEY}`, error);
    return DEFAULT_SCENARIO;
  }
}
