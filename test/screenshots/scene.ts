import type { Page } from '@playwright/test';

/** A path through the app that captures one or more states. */
export interface Scene {
  name: string;
  /** A main scene is also captured on a small phone, on a tablet and with large text. */
  isMain?: boolean;
  /** Part of an error message that the scene causes. Any other console problem fails it. */
  expectedError?: string;
  /** `capture` saves the current screen as `<scene name>-<stateName>`. */
  run(page: Page, capture: (stateName: string) => Promise<void>): Promise<void>;
}
