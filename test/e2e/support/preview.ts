import { test as base, expect, type Page } from '@playwright/test';

import { createRepository } from '@/lib/storage/createRepository';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { seedRepository, type StoredData } from '@/test/support/seedRepository';

import { addScenarioDefaults } from './scenario';

/** Warnings of libraries about their own code in a browser. */
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

/** Returns a list that fills with the page's uncaught errors, console errors and warnings. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(String(error)));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !LIBRARY_WARNINGS.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Playwright's `test`, which also fails on a warning or error in the browser console. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems = collectConsoleProblems(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Returns the key-value pairs that the real repository stores for `data`. */
async function serializeData(data: StoredData) {
  const storage = new FakeStorage();
  await seedRepository(createRepository(storage), data);
  return Object.fromEntries(storage.disk);
}

/** Opens the preview with only `data` and `rawEntries` in its storage, and no scenario tab. */
export async function openApp(
  page: Page,
  data: StoredData = {},
  rawEntries: Record<string, string> = {},
) {
  // Any page of the origin gives access to its storage, and this one does not start the app.
  await page.goto('/status');
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
    },
    { ...(await serializeData(data)), ...addScenarioDefaults(rawEntries, data) },
  );
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
}

/** Taps the control with this accessible name. The last match is the one on top. */
export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Covered screens stay in the document, so text is matched on the visible screen alone. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}
