import path from 'node:path';
import { expect, test } from '@playwright/test';

import { collectConsoleProblems } from '@/test/e2e/support/preview';

import { findControlProblems } from './findControlProblems';
import { scaleText } from './scaleText';
import { SCENES } from './scenes';

/** Longer than the entrance of a sheet, which is the slowest animation. */
const ANIMATION_DURATION_MS = 700;

for (const scene of SCENES) {
  test(scene.name, { tag: scene.isMain ? '@main' : [] }, async ({ page }, { project }) => {
    const consoleProblems = collectConsoleProblems(page);
    const { insets, fontScale } = project.metadata;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(
      (previewFontScale) => Object.assign(window, { previewFontScale }),
      fontScale,
    );

    await scene.run(page, async (stateName) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (fontScale) {
        await scaleText(page, fontScale);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }

      const fileName = `${scene.name}-${stateName}.png`;
      await page.screenshot({
        animations: 'disabled',
        path: path.join(process.env.SCREENSHOT_DIRECTORY!, project.name, fileName),
      });
      expect.soft(await findControlProblems(page), fileName).toEqual([]);
    });

    const { expectedError } = scene;
    expect(
      consoleProblems.filter((problem) => !expectedError || !problem.includes(expectedError)),
    ).toEqual([]);
  });
}
