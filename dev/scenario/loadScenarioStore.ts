import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { parseScenario, SCENARIO_KEY, type Scenario } from './scenario';

export interface ScenarioStore {
  getScenario(): Scenario;
  /** Applies `changes` at once, and resolves when they are stored. */
  updateScenario(changes: Partial<Scenario>): Promise<void>;
  /** Returns the function that removes `listener`. */
  addListener(listener: () => void): () => void;
}

export async function loadScenarioStore(storage: KeyValueStorage): Promise<ScenarioStore> {
  const listeners = new Set<() => void>();
  let scenario = parseScenario(await storage.getItem(SCENARIO_KEY));

  return {
    getScenario: () => scenario,
    updateScenario(changes) {
      scenario = { ...scenario, ...changes };
      listeners.forEach((listener) => listener());
      return storage.setItem(SCENARIO_KEY, JSON.stringify(scenario));
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
