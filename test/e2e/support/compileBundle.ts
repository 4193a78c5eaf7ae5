import { chromium } from '@playwright/test';

import { getLaunchOptions, PREVIEW_SERVER } from '@/scripts/preview';

const COMPILE_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that Metro's first compilation does not count against a test. */
export default async function compileBundle() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  await page.goto(PREVIEW_SERVER.url, { timeout: COMPILE_TIMEOUT_MS });
  await browser.close();
}
