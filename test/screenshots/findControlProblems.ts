import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/components/theme/scales';

/** Returns a line for each visible control that lacks a name or a state, or is too small to tap. */
export function findControlProblems(page: Page) {
  return page.evaluate((minSize) => {
    const selector =
      'input, textarea, [role=button], [role=link], [role=switch], [role=radio], [role=checkbox]';

    return [...document.querySelectorAll<HTMLElement>(selector)].flatMap((control) => {
      if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) return [];

      const name = control.ariaLabel ?? control.innerText;
      const { offsetWidth, offsetHeight } = control;
      // A piece on a floor plan is drawn to scale. A full-size target lies behind it, and it has a row.
      const isToScale = name.startsWith('On the plan');
      // The tab of the scenario menu fits the screen margin, and is not part of a release.
      const isScenarioTab = name === 'Scenarios';
      const needsState = ['switch', 'radio', 'checkbox'].includes(control.role ?? '');
      return [
        !name && `No name: ${control.outerHTML.slice(0, 120)}`,
        needsState && !control.ariaChecked && `No checked state: ${name}`,
        !isToScale &&
          !isScenarioTab &&
          Math.min(offsetWidth, offsetHeight) < minSize &&
          `Target of ${offsetWidth} × ${offsetHeight}: ${name}`,
      ].filter(Boolean);
    });
  }, MIN_TARGET_SIZE);
}
