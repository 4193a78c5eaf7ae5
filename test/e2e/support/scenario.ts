import { DEFAULT_SCANNER_SCENARIO, type ScannerScenario } from '@/dev/scanner/scannerScenario';
import { SCENARIO_KEY, type Scenario } from '@/dev/scenario/scenario';
import type { StoredData } from '@/test/support/seedRepository';

type ScenarioOverrides = Partial<Omit<Scenario, 'scanner'>> & {
  scanner?: Partial<ScannerScenario>;
};

/** Returns `rawEntries` for `openApp(page, data, buildScenario({ pdfOutcome: 'fail' }))`. */
export function buildScenario({ scanner, ...overrides }: ScenarioOverrides) {
  const scenario = { ...overrides, scanner: { ...DEFAULT_SCANNER_SCENARIO, ...scanner } };
  return { [SCENARIO_KEY]: JSON.stringify(scenario) };
}

/** Hides the tab, and gives the store account `data.entitlement`, which a refresh would replace. */
export function addScenarioDefaults(rawEntries: Record<string, string>, data: StoredData) {
  const scenario: Partial<Scenario> = {
    isTabHidden: true,
    storeEntitlement: data.entitlement,
    ...JSON.parse(rawEntries[SCENARIO_KEY] ?? '{}'),
  };
  return { ...rawEntries, [SCENARIO_KEY]: JSON.stringify(scenario) };
}
